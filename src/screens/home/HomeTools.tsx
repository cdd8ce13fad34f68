import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Button from '../../components/Button';
import {layout} from '../../components/layout';
import type {Today} from '../../domain/today';
import type {Navigation} from '../../types/routes';

/** The ways to mend what was not logged on time. */
const HomeTools = ({
  today: {date, log, openShift},
  onTappedLate,
}: {
  today: Today;
  onTappedLate(): void;
}) => {
  const {t} = useTranslation();
  const {navigate} = useNavigation<Navigation>();
  // With neither an open shift nor one that is still blank, it is a missed day.
  const shift =
    openShift ?? (log?.entries.length === 0 ? log.shift?.record : undefined);
  return (
    <View style={[layout.spread, layout.tucked]}>
      <Button
        look="plain"
        icon="fast-forward"
        label={t('titles.CatchUp')}
        onPress={() => navigate('CatchUp', {shift})}
      />
      <Button
        look="plain"
        icon="rewind"
        label={t('late.title')}
        disabled={!openShift}
        onPress={onTappedLate}
      />
      <Button
        look="plain"
        icon="clock-edit-outline"
        label={t('entry.backfill')}
        onPress={() => navigate('EntryEdit', {date: log?.date ?? date})}
      />
    </View>
  );
};

export default HomeTools;
