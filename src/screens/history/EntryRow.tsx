import {useNavigation} from '@react-navigation/native';
import {memo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import ActivityRow from '../../components/ActivityRow';
import Button from '../../components/Button';
import {layout} from '../../components/layout';
import Remark, {ReviewFlag} from '../../components/Remark';
import {space} from '../../theme/tokens';
import type {CalendarDate, Entry} from '../../types/records';
import type {Navigation} from '../../types/routes';
import {useDeletion} from '../entry/useDeletion';

const EntryRow = ({
  entry,
  date,
  flag,
}: {
  entry: Entry;
  date: CalendarDate;
  flag: string;
}) => {
  const {t} = useTranslation();
  const {navigate} = useNavigation<Navigation>();
  const deletion = useDeletion();
  const swipeable = useRef<SwipeableMethods>(null);
  // The buttons exist only while swiped, so that a screen reader does not stop at each pair.
  const [isSwiped, setIsSwiped] = useState(false);

  const handleEdit = () => {
    swipeable.current?.close();
    navigate('EntryEdit', {date, entry});
  };

  const handleDelete = () => {
    swipeable.current?.close();
    deletion.ofEntry(entry);
  };

  const renderActions = () => (
    <View style={[layout.pair, styles.actions]}>
      {isSwiped && (
        <>
          <Button live label={t('common.edit')} onPress={handleEdit} />
          <Button
            live
            tone="danger"
            label={t('common.delete')}
            onPress={handleDelete}
          />
        </>
      )}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      containerStyle={styles.unclipped}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}>
      <ActivityRow
        testID={`entry-${entry.id}`}
        activity={entry}
        start={entry.start}
        end={entry.end}
        onPress={() => !isSwiped && handleEdit()}
        accessibilityActions={[{name: 'delete', label: t('common.delete')}]}
        onAccessibilityAction={({nativeEvent}) =>
          nativeEvent.actionName === 'delete' && handleDelete()
        }>
        {entry.backfilled && (
          <Remark icon="clock-edit-outline" text={t('entry.backfilled')} />
        )}
        {entry.note !== '' && (
          <Remark icon="note-text-outline" text={entry.note} />
        )}
        {flag !== '' && <ReviewFlag text={flag} />}
      </ActivityRow>
    </Swipeable>
  );
};

const styles = StyleSheet.create({
  unclipped: {overflow: 'visible'},
  actions: {width: 200, paddingLeft: space.close},
});

export default memo(EntryRow);
