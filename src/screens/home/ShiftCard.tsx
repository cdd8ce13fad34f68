import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText, {Caption} from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import {layout} from '../../components/layout';
import ShiftStrip from '../../components/ShiftStrip';
import {useNow} from '../../components/useScreenClock';
import {useWording} from '../../components/wording';
import {isDown} from '../../domain/activity';
import type {ShiftLog} from '../../domain/days';
import {isRunning} from '../../domain/spans';
import type {Today} from '../../domain/today';
import {useAppSelector} from '../../store/hooks';
import {selectDownMs} from '../../store/selectors';
import type {Shift} from '../../types/records';
import type {Navigation} from '../../types/routes';
import TipsButton from '../entry/TipsButton';
import EntryClock from './EntryClock';

/** The running entry is drawn at a full down's length, so that it shows from its first second. */
const LiveStrip = ({log}: {log: ShiftLog}) => {
  const push =
    (log.entries.find(isRunning)?.start ?? -Infinity) +
    useAppSelector(selectDownMs);
  return <ShiftStrip log={log} now={Math.max(useNow(), push)} />;
};

const ShiftSummary = ({shift}: {shift: Shift}) => {
  const {t} = useTranslation();
  const words = useWording();
  const {navigate} = useNavigation<Navigation>();
  return (
    <View>
      <View style={layout.spread}>
        <AppText strong>
          {t('shift.of', {date: words.date(shift.workDate)})}
        </AppText>
        <Caption>{words.timesOf(shift)}</Caption>
      </View>
      <View style={layout.spread}>
        <TipsButton shift={shift} />
        <Button
          look="plain"
          icon="format-list-bulleted"
          label={t('home.viewDay')}
          onPress={() => navigate('DayDetail', {date: shift.workDate})}
        />
      </View>
    </View>
  );
};

const ShiftCard = ({today: {log, openEntry, openShift}}: {today: Today}) => {
  const {t} = useTranslation();
  const words = useWording();
  const isFocused = useIsFocused();

  if (!log?.shift) {
    return (
      <EmptyState
        icon="clock-outline"
        title={t('home.empty')}
        line={t('home.emptyLine')}
      />
    );
  }

  const entries = log.entries.map(({record}) => record);
  const shown = openEntry ?? entries.filter(isDown).at(-1) ?? entries.at(-1);
  return (
    <Card>
      {!openShift && <ShiftSummary shift={log.shift.record} />}
      {shown && <EntryClock entry={shown} isInView={isFocused} />}
      {shown && openShift && <LiveStrip log={log} />}
      {!shown && openShift && (
        <View>
          <AppText strong>
            {t('home.clockedInAt', {time: words.timeOf(openShift.clockIn)})}
          </AppText>
          <Caption>{t('home.firstDown')}</Caption>
        </View>
      )}
    </Card>
  );
};

export default ShiftCard;
