import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Button from '../../components/Button';
import {layout} from '../../components/layout';
import Remark from '../../components/Remark';
import TimeInput from '../../components/TimeInput';
import {useWording} from '../../components/wording';
import type {Edge, Fault} from '../../domain/faults';
import {
  shownTime,
  type TimeField,
  type TimeFields,
} from '../../domain/pickedTime';
import {isShift} from '../../domain/spans';
import {floorTo, instantAt} from '../../domain/time';
import {useServices} from '../../services/ServicesContext';

interface SpanFieldsProps {
  of: 'entry' | 'shift';
  times: TimeFields;
  faults: Fault[];
  onChange(patch: Partial<TimeFields>): void;
}

/** The start and end of an entry or a shift, each with its own error. */
const SpanFields = ({of, times, faults, onChange}: SpanFieldsProps) => {
  const {t} = useTranslation();
  const words = useWording();
  const {clock} = useServices();

  const input = (edge: Edge, field: TimeField) => {
    const fault = faults.find(each => each.edge === edge);
    const isOwn = fault && isShift(fault.record) === (of === 'shift');
    return (
      <TimeInput
        label={t(`fields.${edge}`)}
        value={shownTime(field)}
        onChange={picked => onChange({[edge]: {...field, picked}})}
        error={
          fault &&
          (isOwn ? words.reasonFor(fault) : words.faultOfAnother(fault))
        }
      />
    );
  };

  return (
    <>
      {input('start', times.start)}
      {times.end ? (
        input('end', times.end)
      ) : (
        <View style={layout.spread}>
          <Remark icon="timer-outline" text={t('form.running')} />
          <Button
            look="plain"
            label={t('form.setEnd')}
            onPress={() =>
              onChange({end: {instant: instantAt(floorTo(clock.now(), 1000))}})
            }
          />
        </View>
      )}
    </>
  );
};

export default SpanFields;
