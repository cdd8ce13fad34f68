import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Caption, Title} from '../../components/AppText';
import {IconButton} from '../../components/Button';
import Card from '../../components/Card';
import {layout} from '../../components/layout';
import Remark, {ReviewFlag} from '../../components/Remark';
import {GroupHeading} from '../../components/RowGroup';
import ShiftStrip from '../../components/ShiftStrip';
import {dotted, useWording} from '../../components/wording';
import type {ShiftLog} from '../../domain/days';
import {lengthOf} from '../../domain/spans';
import {foreignOffset} from '../../domain/time';
import type {Navigation} from '../../types/routes';
import TipsButton from '../entry/TipsButton';

const ShiftHeading = ({
  log,
  now,
  flag,
}: {
  log: ShiftLog;
  now: number;
  flag: string;
}) => {
  const {t} = useTranslation();
  const words = useWording();
  const {navigate} = useNavigation<Navigation>();

  if (!log.shift) {
    return <GroupHeading title={t('day.noShift')} />;
  }

  const shift = log.shift.record;
  return (
    <Card>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Title>{words.timesOf(shift)}</Title>
          <Caption>
            {dotted(
              t('shift.name'),
              words.hoursWithUnit(lengthOf(log.shift, now)),
              shift.venue,
            )}
          </Caption>
        </View>
        <IconButton
          icon="pencil-outline"
          label={t('titles.ShiftEdit')}
          onPress={() => navigate('ShiftEdit', {shift})}
        />
      </View>
      {foreignOffset(shift.clockIn) !== undefined && (
        <Remark
          icon="earth"
          text={t('day.otherZone', {offset: shift.clockIn.slice(-6)})}
        />
      )}
      {shift.note !== '' && (
        <Remark icon="note-text-outline" text={shift.note} />
      )}
      {flag !== '' && <ReviewFlag text={flag} />}
      {log.entries.length > 0 && <ShiftStrip log={log} now={now} />}
      <View style={[layout.row, layout.tucked]}>
        <TipsButton shift={shift} />
      </View>
    </Card>
  );
};

export default ShiftHeading;
