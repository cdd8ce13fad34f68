import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText, {Caption} from '../../components/AppText';
import {layout} from '../../components/layout';
import Numeral from '../../components/Numeral';
import {useClockValue} from '../../components/useClockValue';
import {dotted, useWording} from '../../components/wording';
import {isDown, typeOf} from '../../domain/activity';
import {lengthOf, timed} from '../../domain/spans';
import {useAppSelector} from '../../store/hooks';
import {selectDownMs} from '../../store/selectors';
import {space} from '../../theme/tokens';
import type {Entry} from '../../types/records';
import ProgressRing from './ProgressRing';

interface EntryClockProps {
  entry: Entry;
  isInView: boolean;
}

function stopwatch(seconds: number) {
  const rest = new Date(seconds * 1000).toISOString().slice(14, 19);
  return seconds < 3600 ? rest : `${Math.floor(seconds / 3600)}:${rest}`;
}

const Timer = ({entry, isInView}: EntryClockProps) => {
  const {t} = useTranslation();
  const seconds = useClockValue(
    now => Math.floor(lengthOf(timed(entry), now) / 1000),
    isInView,
  );
  const left = useAppSelector(selectDownMs) / 1000 - seconds;
  const isOver = left < 0 && entry.end === null;
  const running = isOver
    ? 'home.over'
    : isDown(entry)
      ? 'home.toPush'
      : 'home.breakLeft';
  const ended = isDown(entry) ? 'home.lastDown' : 'home.lastBreak';
  return (
    <View accessible role="timer" style={styles.timer}>
      <Numeral points={26}>{stopwatch(seconds)}</Numeral>
      <Caption tone={isOver ? 'warning' : 'muted'} style={styles.steady}>
        {t(entry.end === null ? running : ended, {
          time: stopwatch(Math.abs(left)),
        })}
      </Caption>
    </View>
  );
};

const Ring = ({entry, isInView}: EntryClockProps) => {
  const downMs = useAppSelector(selectDownMs);
  const percent = useClockValue(
    now =>
      entry.end === null
        ? Math.min(
            100,
            Math.floor((lengthOf(timed(entry), now) / downMs) * 100),
          )
        : 0,
    isInView,
  );
  return <ProgressRing type={typeOf(entry)} percent={percent} />;
};

/** The running entry with its time to the push, or the last one with its length. */
const EntryClock = (props: EntryClockProps) => {
  const {entry} = props;
  const words = useWording();
  const labels = dotted(entry.gameLabel, entry.event);
  return (
    <View style={styles.row}>
      <Ring {...props} />
      <View style={[layout.fill, layout.spread]}>
        <View accessible style={layout.shrink}>
          <AppText size="heading" strong>
            {words.titleOf(entry)}
          </AppText>
          <Caption>{labels || words.timesOf(entry)}</Caption>
        </View>
        <Timer {...props} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.apart},
  timer: {alignItems: 'flex-end', marginLeft: 'auto', maxWidth: '100%'},
  steady: {fontVariant: ['tabular-nums']},
});

export default EntryClock;
