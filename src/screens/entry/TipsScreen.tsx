import {useTranslation} from 'react-i18next';
import AmountField from '../../components/AmountField';
import AppText, {Caption} from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Page from '../../components/Page';
import {useWording} from '../../components/wording';
import {setTips} from '../../domain/shiftEdit';
import {useServices} from '../../services/ServicesContext';
import type {ScreenProps} from '../../types/routes';
import {useForm} from './useForm';
import {useMoney} from './useMoney';

const TipsScreen = ({route, navigation}: ScreenProps<'Tips'>) => {
  const {shift} = route.params;
  const {t} = useTranslation();
  const words = useWording();
  const money = useMoney();
  const {clock} = useServices();
  const form = useForm({
    tips: money.toField(shift.tips),
    tipOut: money.toField(shift.tipOut),
  });
  const tips = money.read(form.draft.tips);
  const tipOut = money.read(form.draft.tipOut);

  const handleSave = form.submit(async () => {
    if (tips.problem || tipOut.problem) {
      return form.refuse();
    }
    form.finish(
      setTips(shift, {tips: tips.value, tipOut: tipOut.value}, clock.now()),
      'tipsSaved',
    );
    navigation.goBack();
  });

  return (
    <Page footer={<Button label={t('common.save')} onPress={handleSave} />}>
      <Card>
        <AppText strong>{words.nameOf(shift)}</AppText>
        <AmountField
          autoFocus
          label={t('fields.tips')}
          reading={tips}
          value={form.draft.tips}
          onChangeText={text => form.edit({tips: text})}
        />
        <AmountField
          label={t('fields.tipOut')}
          reading={tipOut}
          value={form.draft.tipOut}
          onChangeText={text => form.edit({tipOut: text})}
        />
        <Caption>{t('shift.tipsLine', {currency: money.currency})}</Caption>
      </Card>
    </Page>
  );
};

export default TipsScreen;
