import {useTranslation} from 'react-i18next';
import type {TypedAmount} from '../domain/money';
import TextField, {type TextFieldProps} from './TextField';

const AmountField = ({
  reading,
  ...props
}: TextFieldProps & {reading: TypedAmount}) => {
  const {t} = useTranslation();
  return (
    <TextField
      inputMode="decimal"
      maxLength={24}
      error={
        reading.problem &&
        t(`amounts.${reading.problem}`, {typed: props.value?.trim() ?? ''})
      }
      {...props}
    />
  );
};

export default AmountField;
