import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Caption} from '../../components/AppText';
import Button from '../../components/Button';
import Chips from '../../components/Chips';
import Sheet, {type SheetControl} from '../../components/Sheet';
import TimeInput from '../../components/TimeInput';
import {useAppDispatch} from '../../store/hooks';
import {settingsChanged} from '../../store/settingsSlice';
import type {PaySchedule} from '../../types/settings';
import {usePeriodRules} from '../totals/usePeriodRules';

const SCHEDULES = ['week', 'twoWeeks', 'halfMonth', 'month'] as const;

const ScheduleForm = ({onSave}: {onSave(schedule: PaySchedule): void}) => {
  const {t} = useTranslation();
  const [schedule, setSchedule] = useState(usePeriodRules().schedule);
  return (
    <>
      <Chips
        label={t('periods.pay')}
        options={SCHEDULES.map(value => ({
          value,
          label: t(`schedules.${value}`),
        }))}
        selected={schedule.every}
        onSelect={every => setSchedule({...schedule, every})}
      />
      {schedule.every === 'week' || schedule.every === 'twoWeeks' ? (
        <TimeInput
          mode="date"
          label={t('schedules.anchor')}
          value={schedule.anchor}
          onChange={anchor => setSchedule({...schedule, anchor})}
        />
      ) : (
        <Caption>{t(`schedules.${schedule.every}Line`)}</Caption>
      )}
      <Button label={t('common.save')} onPress={() => onSave(schedule)} />
    </>
  );
};

const PayScheduleSheet = ({
  onSaved,
  ...sheet
}: SheetControl & {onSaved?(schedule: PaySchedule): void}) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();

  const handleSave = (paySchedule: PaySchedule) => {
    dispatch(settingsChanged({paySchedule}));
    onSaved?.(paySchedule);
    sheet.onClose();
  };

  return (
    <Sheet title={t('periods.pay')} {...sheet}>
      <ScheduleForm onSave={handleSave} />
    </Sheet>
  );
};

export default PayScheduleSheet;
