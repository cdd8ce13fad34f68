import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {typeOf} from '../domain/activity';
import {recordsOf, type ShiftLog} from '../domain/days';
import {endSoFar, lastActivity, lengthOf, spanning} from '../domain/spans';
import {HOUR, MINUTE} from '../domain/time';
import {totalsOf} from '../domain/totals';
import {useTheme} from '../theme/ThemeContext';
import {layout} from './layout';
import StripSegment from './StripSegment';
import {useWording} from './wording';

/** A segment narrower than this fraction of the strip has no space for its icon. */
const MIN_ICON_FRACTION = 0.035;

/** Draws the entries of `log` to scale. Gaps show the background colour. */
const ShiftStrip = ({log, now}: {log: ShiftLog; now: number}) => {
  const {t} = useTranslation();
  const words = useWording();
  const {colors} = useTheme();
  const span = spanning(recordsOf(log));
  const endMs = Math.max(endSoFar(span, now), lastActivity(log.entries));
  const totalMs = Math.max(endMs - span.start, MINUTE);

  return (
    <View
      accessible
      role="img"
      aria-label={t('day.strip', {counts: words.typesOf(totalsOf([log], now))})}
      style={[styles.strip, {backgroundColor: colors.line}]}>
      {/* This view applies the scale, so segments need no new size when `totalMs` grows. */}
      <View style={[layout.fill, {width: `${(HOUR / totalMs) * 100}%`}]}>
        {log.entries.map(entry => {
          const durationMs = lengthOf(entry, now);
          return (
            <StripSegment
              key={entry.record.id}
              type={typeOf(entry.record)}
              offsetMs={entry.start - span.start}
              durationMs={durationMs}
              showsIcon={durationMs / totalMs >= MIN_ICON_FRACTION}
            />
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  strip: {height: 20, borderRadius: 4, overflow: 'hidden'},
});

export default memo(ShiftStrip);
