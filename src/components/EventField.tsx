import {useTranslation} from 'react-i18next';
import {distinctLabels} from '../domain/labels';
import LabelField, {type LabelFieldProps} from './LabelField';

/** Offers the common events after the dealer's own. */
const EventField = ({suggestions, ...props}: LabelFieldProps) => {
  const {t} = useTranslation();
  const common = [t('events.cash'), t('events.tournament'), t('events.brush')];
  return (
    <LabelField
      {...props}
      suggestions={distinctLabels([...suggestions, ...common])}
    />
  );
};

export default EventField;
