import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import {dotted} from '../../components/wording';
import type {Shift} from '../../types/records';
import type {Navigation} from '../../types/routes';
import {useMoney} from './useMoney';

const TipsButton = ({shift}: {shift: Shift}) => {
  const {t} = useTranslation();
  const money = useMoney();
  const {navigate} = useNavigation<Navigation>();
  const amounts = (['tips', 'tipOut'] as const).map(name => {
    const amount = shift[name];
    return (
      amount !== undefined && `${t(`fields.${name}`)} ${money.format(amount)}`
    );
  });
  return (
    <Button
      look="plain"
      icon="cash"
      label={dotted(...amounts) || t('shift.addTips')}
      onPress={() => navigate('Tips', {shift})}
    />
  );
};

export default TipsButton;
