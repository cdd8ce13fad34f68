import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DOWN_TYPES} from '../domain/activity';
import {wholeMinutes} from '../domain/time';
import type {Totals} from '../domain/totals';
import {activityIcons} from '../theme/activityIcons';
import {fontSizes, space} from '../theme/tokens';
import {Caption} from './AppText';
import Numeral from './Numeral';
import Remark from './Remark';
import {useWording} from './wording';

/** The figures that a day and a period both lead with. */
const TotalsFigures = ({
  totals,
  idPrefix,
}: {
  totals: Totals;
  idPrefix: string;
}) => {
  const {t} = useTranslation();
  const words = useWording();
  const figures = [
    ['downs', words.count(totals.downs), t('figures.downs')],
    ['hours', words.hours(totals.shiftMs), t('figures.hours')],
    [
      'dealing-minutes',
      words.count(wholeMinutes(totals.dealingMs)),
      t('figures.dealing'),
    ],
    [
      'break-minutes',
      words.count(wholeMinutes(totals.breakMs)),
      t('figures.breaks'),
    ],
  ];
  return (
    <>
      <View style={[styles.line, styles.spread]}>
        {figures.map(([id, value, label]) => (
          <View key={id}>
            <Numeral testID={`${idPrefix}-${id}`} points={fontSizes.display}>
              {value}
            </Numeral>
            <Caption>{label}</Caption>
          </View>
        ))}
      </View>
      <View style={styles.line}>
        {DOWN_TYPES.map(type => (
          <Remark
            key={type}
            icon={activityIcons[type]}
            tone={type}
            text={`${words.count(totals.downsByType[type])} ${t(`types.${type}`)}`}
          />
        ))}
        <Remark
          icon="clock-outline"
          text={words.hoursAndMinutes(totals.shiftMs)}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.apart,
    rowGap: space.tight,
  },
  spread: {justifyContent: 'space-between'},
});

export default TotalsFigures;
