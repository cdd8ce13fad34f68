import {useTranslation} from 'react-i18next';
import RowGroup, {ActionRow} from '../../components/RowGroup';
import type {PayScope} from '../../domain/payCheck';
import CsvRows from '../backup/CsvRows';
import {useExporting} from '../backup/useExporting';

const PeriodSharing = ({scope}: {scope: PayScope}) => {
  const {t} = useTranslation();
  const exporting = useExporting();
  return (
    <RowGroup title={t('totals.share')}>
      <ActionRow
        icon="message-text-outline"
        title={t('totals.shareStatement')}
        subtitle={t('totals.shareStatementLine')}
        onPress={() => exporting.statement(scope)}
      />
      <CsvRows scope={scope} />
    </RowGroup>
  );
};

export default PeriodSharing;
