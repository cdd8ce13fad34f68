import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import {useAsk} from '../../components/dialogs';
import EmptyState from '../../components/EmptyState';
import Page, {ListPage} from '../../components/Page';
import {GroupHeading} from '../../components/RowGroup';
import Sheet from '../../components/Sheet';
import {useHeaderButtons} from '../../components/useHeaderButtons';
import {useWording} from '../../components/wording';
import {hasDays, indexMonth, type Day} from '../../domain/days';
import {monthsOf} from '../../domain/ledger';
import {useLedger} from '../../store/hooks';
import type {Month} from '../../types/records';
import type {ScreenProps} from '../../types/routes';
import UnreadableBanner from '../recovery/UnreadableBanner';
import DayRow from './DayRow';
import MonthChooser from './MonthChooser';

const keyOf = (item: Month | Day) =>
  typeof item === 'string' ? item : item.date;

const HistoryScreen = ({navigation}: ScreenProps<'History'>) => {
  const {t} = useTranslation();
  const words = useWording();
  const ask = useAsk();
  const ledger = useLedger();
  // A jump restarts the list at a month, since rows differ in height and cannot be scrolled to unseen.
  const [topMonth, setTopMonth] = useState<Month>();
  const [isChoosing, setIsChoosing] = useState(false);

  const months = useMemo(
    () => monthsOf(ledger).filter(({records}) => hasDays(records)),
    [ledger],
  );
  const items = useMemo(
    () =>
      months
        .filter(({month}) => !topMonth || month <= topMonth)
        .flatMap(({month, records}) => [
          month,
          ...[...indexMonth(records).days].reverse(),
        ]),
    [months, topMonth],
  );
  const later = months
    .filter(({month}) => topMonth && month > topMonth)
    .at(-1)?.month;

  const handleAdd = async () => {
    const screen = await ask<'CatchUp' | 'ShiftEdit'>({
      title: t('history.add'),
      message: t('history.addLine'),
      choices: [
        {
          label: t('history.addWithDowns'),
          icon: 'fast-forward',
          answer: 'CatchUp',
        },
        {
          label: t('history.addTimesOnly'),
          icon: 'clock-outline',
          look: 'outline',
          answer: 'ShiftEdit',
        },
      ],
    });
    if (screen) {
      navigation.navigate(screen, {});
    }
  };

  const handleJump = (month: Month) => {
    setTopMonth(month === months[0]?.month ? undefined : month);
    setIsChoosing(false);
  };

  useHeaderButtons([
    {
      icon: 'calendar-search',
      label: t('history.jump'),
      disabled: months.length === 0,
      onPress: () => setIsChoosing(true),
    },
    {
      icon: 'chart-bar',
      label: t('titles.Totals'),
      onPress: () => navigation.navigate('Totals'),
    },
    {icon: 'plus', label: t('history.add'), onPress: handleAdd},
  ]);

  if (months.length === 0) {
    return (
      <Page>
        <UnreadableBanner consequence="totals" />
        <EmptyState
          icon="calendar-blank-outline"
          title={t('history.empty')}
          line={t('history.emptyLine')}>
          <Button
            icon="backup-restore"
            label={t('history.restore')}
            onPress={() => navigation.navigate('Restore')}
          />
          <Button
            look="outline"
            icon="fast-forward"
            label={t('history.addWithDowns')}
            onPress={() => navigation.navigate('CatchUp', {})}
          />
        </EmptyState>
      </Page>
    );
  }

  return (
    <>
      <ListPage
        key={topMonth}
        data={items}
        keyExtractor={keyOf}
        windowSize={7}
        renderItem={({item}) =>
          typeof item === 'string' ? (
            <GroupHeading title={words.month(item)} />
          ) : (
            <DayRow day={item} />
          )
        }
        ListHeaderComponent={
          later ? (
            <Button
              look="plain"
              icon="chevron-up"
              label={words.month(later)}
              onPress={() => handleJump(later)}
            />
          ) : null
        }
        footer={<UnreadableBanner consequence="totals" />}
      />
      <Sheet
        title={t('history.jump')}
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}>
        <MonthChooser
          months={months.map(({month}) => month)}
          selected={topMonth}
          onSelect={handleJump}
        />
      </Sheet>
    </>
  );
};

export default HistoryScreen;
