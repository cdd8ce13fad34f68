import {StyleSheet, View} from 'react-native';
import AmountField from '../../components/AmountField';
import {Title} from '../../components/AppText';
import Card from '../../components/Card';
import FigureLine from '../../components/FigureLine';
import {layout} from '../../components/layout';
import {ReviewFlag} from '../../components/Remark';
import {useVoice} from '../totals/useVoice';
import type {PayRow} from './payDraft';
import {moneyOrPending} from './payWording';

interface PayRowCardProps {
  unit: 'hours' | 'downs';
  title: string;
  logged: string;
  earned: number | null;
  differs: boolean;
  row: PayRow;
  onChange(typed: PayRow['typed']): void;
}

/** The wage, or one line of downs: what was logged, its rate, and what the stub says. */
const PayRowCard = ({
  unit,
  title,
  logged,
  earned,
  differs,
  row,
  onChange,
}: PayRowCardProps) => {
  const voice = useVoice();
  const {t} = voice;
  return (
    <View role="group" aria-label={title}>
      <Card>
        <View>
          <Title>{title}</Title>
          <FigureLine
            label={t('pay.logged', {units: logged})}
            value={moneyOrPending(earned, voice)}
          />
        </View>
        <View style={layout.wrap}>
          {(['rate', 'stub'] as const).map(field => (
            <View key={field} style={styles.field}>
              <AmountField
                label={t(`pay.fields.${unit}.${field}`)}
                reading={row[field]}
                value={row.typed[field]}
                onChangeText={text => onChange({...row.typed, [field]: text})}
              />
            </View>
          ))}
        </View>
        {differs && <ReviewFlag text={t('pay.differs')} />}
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  field: {flexGrow: 1, flexBasis: 130},
});

export default PayRowCard;
