import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {typeOf} from '../domain/activity';
import {recordsOf, type ShiftLog} from '../domain/days';
import {endSoFar, lastActivity, lengthOf, spanning} from '../domain/spans';
import {activityIcons} from '../theme/activityIcons';
import {useTheme} from '../theme/ThemeContext';
import {memo} from 'react';
import Icon from './Icon';
import {useWording} from './wording';

/** A block narrower than this share of the strip has no room for its icon. */
const ICON_SHARE = 0.035;

/** A shift drawn to scale. What was not logged stays bare. */
const ShiftStrip = ({log, now}: {log: ShiftLog; now: number}) => {
  const {t} = useTranslation();
  const words = useWording();
  const {colors} = useTheme();
  const whole = spanning(recordsOf(log));
  const length =
    Math.max(endSoFar(whole, now), lastActivity(log.entries)) - whole.start ||
    1;
  const titles = log.entries
    .map(({record}) => words.titleOf(record))
    .join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={t('day.strip', {entries: titles})}
      style={[styles.strip, {backgroundColor: colors.line}]}>
      {log.entries.map(entry => {
        const type = typeOf(entry.record);
        const share = lengthOf(entry, now) / length;
        return (
          <View
            key={entry.record.id}
            style={[
              styles.block,
              {
                left: `${((entry.start - whole.start) / length) * 100}%`,
                width: `${share * 100}%`,
                backgroundColor: colors[type],
                borderColor: colors.card,
              },
            ]}>
            {share >= ICON_SHARE && (
              <Icon name={activityIcons[type]} tone="onFill" size={11} />
            )}
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  strip: {height: 20, borderRadius: 4, overflow: 'hidden'},
  block: {
    position: 'absolute',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRightWidth: 1,
  },
});

export default memo(ShiftStrip);
