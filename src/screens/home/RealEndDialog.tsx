import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import CancelButton from '../../components/CancelButton';
import Dialog from '../../components/Dialog';
import TimeInput from '../../components/TimeInput';
import {useWording} from '../../components/wording';
import type {Forgotten} from '../../domain/forgotten';
import {readRealEnd, shownTime, type TimeField} from '../../domain/pickedTime';
import {isShift, startOf} from '../../domain/spans';
import type {Instant} from '../../types/records';

const RealEndDialog = ({
  forgotten,
  onClose,
}: {
  forgotten: Forgotten;
  onClose(end?: Instant): void;
}) => {
  const {t} = useTranslation();
  const words = useWording();
  const {record, earliest, latest} = forgotten;
  const [field, setField] = useState<TimeField>({instant: forgotten.suggested});
  const end = field.picked
    ? readRealEnd(forgotten, field)
    : forgotten.suggested;
  return (
    <Dialog
      title={t(`forgotten.${isShift(record) ? 'shift' : record.kind}`)}
      message={t('forgotten.since', {moment: words.momentOf(startOf(record))})}
      onClose={() => onClose()}>
      <TimeInput
        label={t('fields.end')}
        value={shownTime(field)}
        onChange={picked => setField({...field, picked})}
        error={
          end
            ? undefined
            : t('forgotten.between', {
                from: words.momentOf(earliest),
                to: words.momentOf(latest),
              })
        }
      />
      <Button
        label={t('common.save')}
        disabled={!end}
        onPress={() => end && onClose(end)}
      />
      {forgotten.canEndNow && (
        <Button
          look="outline"
          label={t('forgotten.now')}
          onPress={() => onClose(latest)}
        />
      )}
      <CancelButton onPress={() => onClose()} />
    </Dialog>
  );
};

export default RealEndDialog;
