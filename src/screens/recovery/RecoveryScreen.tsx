import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import {shareJson} from '../../store/exporting';
import {useAppDispatch} from '../../store/hooks';
import {useAttempt} from '../backup/useAttempt';

/** Takes the place of a screen that has thrown. */
const RecoveryScreen = ({resetErrorBoundary}: FallbackProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  return (
    <Page>
      <EmptyState
        icon="lifebuoy"
        title={t('recovery.title')}
        line={t('recovery.line')}>
        <Button
          label={t('recovery.home')}
          onPress={() => resetErrorBoundary()}
        />
        <Button
          look="outline"
          icon="export-variant"
          label={t('backup.exportAll')}
          onPress={() => attempt('export', () => dispatch(shareJson()))}
        />
      </EmptyState>
    </Page>
  );
};

export default RecoveryScreen;
