import {useState} from 'react';
import {Caption} from '../../components/AppText';
import Button from '../../components/Button';
import LabelField from '../../components/LabelField';
import {distinctLabels} from '../../domain/labels';
import {holdsMoney} from '../../domain/money';
import {settingsSchema} from '../../domain/schemas';
import {useAppDispatch, useLedger} from '../../store/hooks';
import {settingsChanged} from '../../store/settingsSlice';
import {useVoice} from '../totals/useVoice';

const COMMON = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'MXN'];

const CurrencyForm = ({onDone}: {onDone(): void}) => {
  const {t, words, money} = useVoice();
  const dispatch = useAppDispatch();
  const hasAmounts = Object.values(useLedger()).some(holdsMoney);
  const [typed, setTyped] = useState(money.currency);
  const currency = typed.trim().toUpperCase();

  const findError = () => {
    if (!settingsSchema.shape.currency.safeParse(currency).success) {
      return t('settings.currencyCodeError');
    }
    // 1250 cents would become 1,250 yen.
    const wouldRescale =
      hasAmounts && words.moneyDecimals(currency) !== money.decimals;
    return wouldRescale
      ? t('settings.currencyUnitsError', {from: money.currency, to: currency})
      : undefined;
  };
  const error = findError();

  const handleSave = () => {
    dispatch(settingsChanged({currency}));
    onDone();
  };

  return (
    <>
      <LabelField
        label={t('settings.currencyCode')}
        autoCapitalize="characters"
        value={typed}
        onChangeText={setTyped}
        suggestions={distinctLabels([words.locale.currency, ...COMMON])}
        error={error}
      />
      <Caption>{t('settings.currencyLine')}</Caption>
      <Button
        label={t('common.save')}
        disabled={!!error}
        onPress={handleSave}
      />
    </>
  );
};

export default CurrencyForm;
