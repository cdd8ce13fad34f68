import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {DOWN_TYPES, isDown} from '../domain/activity';
import {MAX_LENGTH} from '../domain/limits';
import type {LabelChips} from '../domain/suggestions';
import {activityIcons} from '../theme/activityIcons';
import type {Activity, DownType} from '../types/records';
import Button from './Button';
import Chips from './Chips';
import EventField from './EventField';
import LabelField from './LabelField';
import {layout} from './layout';

interface ActivityFieldsProps {
  activity: Activity;
  onChange(activity: Activity): void;
  chips: LabelChips;
  /** What choosing Still fills in. */
  still?: Activity | null;
  /** Opens ready for digits, and the keyboard's Done key confirms. */
  onSubmit?(): void;
}

export const DownFields = ({
  activity,
  onChange,
  chips,
  still,
  onSubmit,
}: ActivityFieldsProps) => {
  const {t} = useTranslation();
  const [hasLetters, setHasLetters] = useState(/\D/.test(activity.tableLabel));
  const [showsEvent, setShowsEvent] = useState(false);
  const set = (patch: Partial<Activity>) => onChange({...activity, ...patch});

  const handleType = (downType: DownType) => {
    Keyboard.dismiss();
    if (downType === 'still' && still) {
      set({
        downType,
        tableLabel: activity.tableLabel || still.tableLabel,
        gameLabel: still.gameLabel,
      });
    } else {
      set({
        downType,
        gameLabel: downType === 'table' ? null : activity.gameLabel,
      });
    }
  };

  return (
    <>
      <LabelField
        label={t('fields.table')}
        value={activity.tableLabel}
        onChangeText={tableLabel => set({tableLabel})}
        suggestions={chips.tables}
        maxLength={MAX_LENGTH.table}
        inputMode={hasLetters ? 'text' : 'numeric'}
        autoCapitalize="characters"
        autoFocus={!!onSubmit}
        onSubmitEditing={onSubmit}>
        <Button
          look="outline"
          label={t(hasLetters ? 'fields.digits' : 'fields.letters')}
          accessibilityHint={t('fields.keyboardHint')}
          onPress={() => setHasLetters(!hasLetters)}
        />
      </LabelField>
      <Chips
        label={t('fields.type')}
        options={DOWN_TYPES.map(type => ({
          value: type,
          label: t(`types.${type}`),
          icon: activityIcons[type],
          tone: type,
        }))}
        selected={activity.downType ?? 'table'}
        onSelect={handleType}
      />
      {(activity.downType === 'mix' || activity.gameLabel !== null) && (
        <LabelField
          label={t('fields.game')}
          value={activity.gameLabel ?? ''}
          onChangeText={gameLabel => set({gameLabel})}
          suggestions={chips.games}
          maxLength={MAX_LENGTH.game}
        />
      )}
      {showsEvent ? (
        <EventField
          label={t('fields.event')}
          value={activity.event ?? ''}
          onChangeText={event => set({event})}
          suggestions={chips.events}
        />
      ) : (
        <View style={[layout.row, layout.tucked]}>
          <Button
            look="plain"
            icon="tag-outline"
            label={
              activity.event
                ? t('fields.eventIs', {event: activity.event})
                : t('fields.addEvent')
            }
            onPress={() => setShowsEvent(true)}
          />
        </View>
      )}
    </>
  );
};

/** A down or a break. What was typed for a down survives a look at Break. */
const ActivityFields = (props: ActivityFieldsProps) => {
  const {t} = useTranslation();
  const {activity, onChange} = props;
  return (
    <>
      <Chips<Activity['kind']>
        label={t('fields.kind')}
        options={[
          {value: 'down', label: t('types.down'), icon: 'cards'},
          {
            value: 'break',
            label: t('types.break'),
            icon: activityIcons.break,
            tone: 'break',
          },
        ]}
        selected={activity.kind}
        onSelect={kind => onChange({...activity, kind})}
      />
      {isDown(activity) && <DownFields {...props} />}
    </>
  );
};

export default ActivityFields;
