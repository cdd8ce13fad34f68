import {useTranslation} from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';

const NewerFormatScreen = () => {
  const {t} = useTranslation();
  return (
    <Page>
      <EmptyState
        icon="update"
        title={t('storage.newerTitle')}
        line={t('storage.newerLine')}
      />
    </Page>
  );
};

export default NewerFormatScreen;
