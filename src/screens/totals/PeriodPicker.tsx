import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Title} from '../../components/AppText';
import Button, {IconButton} from '../../components/Button';
import Card from '../../components/Card';
import Chips from '../../components/Chips';
import {layout} from '../../components/layout';
import {RangeInputs} from '../../components/TimeInput';
import {useWording} from '../../components/wording';
import {isWithin, monthOf} from '../../domain/calendar';
import {
  adjacentPeriod,
  PERIOD_KINDS,
  periodAround,
  type PeriodKind,
} from '../../domain/periods';
import type {CalendarDate, DateRange} from '../../types/records';
import PayScheduleSheet from '../settings/PayScheduleSheet';
import {usePeriodRules} from './usePeriodRules';

export interface Period {
  kind: PeriodKind;
  range: DateRange;
}

interface PeriodPickerProps {
  period: Period;
  today: CalendarDate;
  onChange(period: Period): void;
}

const PeriodPicker = ({
  period: {kind, range},
  today,
  onChange,
}: PeriodPickerProps) => {
  const {t} = useTranslation();
  const words = useWording();
  const rules = usePeriodRules();
  const [isScheduling, setIsScheduling] = useState(false);
  const titles: Partial<Record<PeriodKind, string>> = {
    month: words.month(monthOf(range.from)),
    year: range.from.slice(0, 4),
  };

  const handleKind = (chosen: PeriodKind, schedule = rules.schedule) => {
    const date = isWithin(today, range) ? today : range.from;
    onChange({
      kind: chosen,
      range:
        chosen === 'range'
          ? range
          : periodAround(chosen, date, {...rules, schedule}),
    });
  };
  const handleStep = (direction: -1 | 1) =>
    onChange({kind, range: adjacentPeriod(kind, range, direction, rules)});

  return (
    <>
      <Chips
        compact
        label={t('totals.period')}
        options={PERIOD_KINDS.map(value => ({
          value,
          label: t(`periods.${value}`),
        }))}
        selected={kind}
        onSelect={handleKind}
      />
      <View style={layout.row}>
        <IconButton
          icon="chevron-left"
          label={t('totals.previous')}
          onPress={() => handleStep(-1)}
        />
        <Title style={[layout.fill, layout.centred]}>
          {titles[kind] ?? words.range(range)}
        </Title>
        <IconButton
          icon="chevron-right"
          label={t('totals.next')}
          onPress={() => handleStep(1)}
        />
      </View>
      {kind === 'pay' && (
        <Button
          look="plain"
          icon="calendar-edit"
          style={layout.tucked}
          label={
            rules.isChosen
              ? t(`schedules.${rules.schedule.every}`)
              : t('totals.setSchedule')
          }
          onPress={() => setIsScheduling(true)}
        />
      )}
      {kind === 'range' && (
        <Card>
          <RangeInputs
            range={range}
            onChange={changed => onChange({kind, range: changed})}
          />
        </Card>
      )}
      <PayScheduleSheet
        isOpen={isScheduling}
        onClose={() => setIsScheduling(false)}
        onSaved={schedule => handleKind('pay', schedule)}
      />
    </>
  );
};

export default PeriodPicker;
