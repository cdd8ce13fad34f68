import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import ActivityFields from '../../components/ActivityFields';
import Button from '../../components/Button';
import {layout} from '../../components/layout';
import {FieldError} from '../../components/Remark';
import TimeInput from '../../components/TimeInput';
import {BREAK} from '../../domain/activity';
import {
  boundaryOf,
  isInOrder,
  withActivity,
  withBoundary,
  withoutSlot,
  type CatchUp,
} from '../../domain/catchUp';
import {wallTimeOf} from '../../domain/time';
import {useLabelChips} from '../entry/useOpeningValue';

interface SlotFormProps {
  opening: CatchUp;
  index: number;
  onDone(changed: CatchUp): void;
}

const SlotForm = ({opening, index, onDone}: SlotFormProps) => {
  const {t} = useTranslation();
  const chips = useLabelChips();
  const [draft, setDraft] = useState(opening);
  const [activity, setActivity] = useState(
    opening.slots[index]?.activity ?? BREAK,
  );
  // The entry that was left running is a record already, so it is deleted from its day.
  const isStored = index === 0 && draft.running !== undefined;
  return (
    <>
      {(['start', 'end'] as const).map((edge, offset) => (
        <TimeInput
          key={edge}
          label={t(`fields.${edge}`)}
          value={wallTimeOf(boundaryOf(draft, index + offset))}
          onChange={picked =>
            setDraft(withBoundary(draft, index + offset, picked))
          }
        />
      ))}
      <FieldError
        text={isInOrder(draft) ? undefined : t('catchUp.outOfOrder')}
      />
      <ActivityFields
        activity={activity}
        onChange={setActivity}
        chips={chips}
      />
      <View style={layout.pair}>
        {!isStored && (
          <Button
            live
            look="outline"
            tone="danger"
            label={t('catchUp.remove')}
            onPress={() => onDone(withoutSlot(opening, index))}
          />
        )}
        <Button
          live
          label={t('common.done')}
          disabled={!isInOrder(draft)}
          onPress={() => onDone(withActivity(draft, index, activity))}
        />
      </View>
    </>
  );
};

export default SlotForm;
