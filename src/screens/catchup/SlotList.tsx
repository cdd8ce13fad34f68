import {useTranslation} from 'react-i18next';
import ActivityRow from '../../components/ActivityRow';
import Banner from '../../components/Banner';
import {useWording} from '../../components/wording';
import {rowsOf, type CatchUp} from '../../domain/catchUp';
import type {Fault} from '../../domain/faults';
import {stretchShift} from '../../domain/newRecords';

interface SlotListProps {
  draft: CatchUp;
  now: number;
  faults: Fault[];
  onOpen(index: number): void;
}

/** The slots so far, and what saving them would do to the shift. */
const SlotList = ({draft, now, faults: [fault], onOpen}: SlotListProps) => {
  const {t} = useTranslation();
  const words = useWording();
  const {shift, start} = draft;
  const rows = rowsOf(draft, now);
  const last = rows.at(-1);
  const stretched =
    last && shift && stretchShift(shift, {start, end: last.end}, now)[0]?.after;
  return (
    <>
      {rows.map((row, index) => (
        <ActivityRow key={index} {...row} onPress={() => onOpen(index)} />
      ))}
      {stretched && (
        <Banner
          icon="clock-plus-outline"
          text={t('catchUp.extends', {times: words.timesOf(stretched)})}
        />
      )}
      {last && !shift && (
        <Banner
          icon="clock-plus-outline"
          text={t('catchUp.creates', {times: words.between(start, last.end)})}
        />
      )}
      {fault && (
        <Banner
          tone="danger"
          icon="alert-circle"
          text={words.faultOfAnother(fault)}
        />
      )}
    </>
  );
};

export default SlotList;
