import {useTranslation} from 'react-i18next';
import Button from './Button';

const CancelButton = ({onPress}: {onPress(): void}) => {
  const {t} = useTranslation();
  return (
    <Button
      look="outline"
      tone="muted"
      label={t('common.cancel')}
      onPress={onPress}
    />
  );
};

export default CancelButton;
