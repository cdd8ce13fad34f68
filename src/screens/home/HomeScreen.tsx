import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout} from '../../components/layout';
import Page from '../../components/Page';
import QuickDowns from '../../components/QuickDowns';
import Sheet from '../../components/Sheet';
import {useScreenClock} from '../../components/useScreenClock';
import {useTapGuard} from '../../components/useTapGuard';
import {BREAK, nextAfter, stillAfter} from '../../domain/activity';
import {localDate} from '../../domain/calendar';
import type {LiveAction} from '../../domain/live';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/selectors';
import type {Activity} from '../../types/records';
import BreakPanel from './BreakPanel';
import HomeHeader from './HomeHeader';
import HomeTools from './HomeTools';
import LiveButtons from './LiveButtons';
import Reminders from './Reminders';
import ShiftCard from './ShiftCard';
import StartDownForm from './StartDownForm';
import TappedLateForm from './TappedLateForm';
import TodayFigures from './TodayFigures';
import UndoMessage from './UndoMessage';
import {useLiveLogging} from './useLiveLogging';

type SheetName = 'startDown' | 'break' | 'tappedLate';

const HomeScreen = () => {
  const {t} = useTranslation();
  const date = useScreenClock(localDate);
  const today = useAppSelector(state => selectToday(state, date));
  const logLive = useLiveLogging();
  const once = useTapGuard();
  const [sheet, setSheet] = useState<SheetName | null>(null);

  const soFar = today.openShift
    ? (today.log?.entries.map(({record}) => record) ?? [])
    : [];
  const still = stillAfter(soFar);
  const next = nextAfter(soFar);

  const perform = async (
    action: LiveAction,
    thenShow: SheetName | null = null,
  ) => {
    if (await logLive(action)) {
      setSheet(thenShow);
    }
  };
  const start = (activity: Activity | null) =>
    activity ? perform({type: 'start', activity}) : setSheet('startDown');

  const handleStill = once('still', () => start(still));
  const handleStartDown = once('startDown', () => start(null));
  const handleBreak = once('break', () =>
    today.state === 'onBreak'
      ? perform({type: 'end'})
      : perform({type: 'start', activity: BREAK}, 'break'),
  );

  const quickDowns = (isInFront: boolean) => (
    <QuickDowns
      still={still}
      next={next}
      disabled={!today.openShift}
      idPrefix={isInFront ? 'quick' : undefined}
      onStill={handleStill}
      onNext={once('next', () => start(next))}
    />
  );
  const control = (name: SheetName) => ({
    isOpen: sheet === name,
    onClose: () => setSheet(null),
  });

  return (
    <View style={layout.fill}>
      <HomeHeader date={date} state={today.state} />
      <Page
        footer={
          <>
            <UndoMessage />
            {quickDowns(sheet !== 'break')}
            <LiveButtons
              today={today}
              onStartDown={handleStartDown}
              onEndDown={once('endDown', () => perform({type: 'end'}))}
              onBreak={handleBreak}
              onClock={once('clock', () =>
                perform({type: today.openShift ? 'clockOut' : 'clockIn'}),
              )}
            />
          </>
        }>
        <TodayFigures today={today} />
        <Reminders today={today} />
        <ShiftCard today={today} />
        <HomeTools today={today} onTappedLate={() => setSheet('tappedLate')} />
      </Page>

      <Sheet title={t('home.startDown')} {...control('startDown')}>
        <StartDownForm still={still} onStill={handleStill} onConfirm={start} />
      </Sheet>
      <Sheet title={t('types.break')} {...control('break')}>
        <BreakPanel
          entry={today.openEntry}
          onStartDown={handleStartDown}
          onEnd={handleBreak}>
          {quickDowns(sheet === 'break')}
        </BreakPanel>
      </Sheet>
      <Sheet title={t('late.title')} {...control('tappedLate')}>
        <TappedLateForm today={today} onDone={() => setSheet(null)} />
      </Sheet>
    </View>
  );
};

export default HomeScreen;
