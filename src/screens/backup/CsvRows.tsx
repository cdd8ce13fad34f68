import {useTranslation} from 'react-i18next';
import {ActionRow} from '../../components/RowGroup';
import {dotted, useWording} from '../../components/wording';
import type {PayScope} from '../../domain/payCheck';
import {useExporting} from './useExporting';

/** Everything, without a scope. */
const CsvRows = ({scope}: {scope: PayScope | undefined}) => {
  const {t} = useTranslation();
  const words = useWording();
  const exporting = useExporting();
  return (['entries', 'shifts'] as const).map(sheet => (
    <ActionRow
      key={sheet}
      icon={sheet === 'entries' ? 'table' : 'table-clock'}
      title={t(`csv.${sheet}`)}
      subtitle={dotted(
        t(`csv.${sheet}Line`),
        scope ? words.range(scope) : t('backup.allDates'),
        scope?.venue,
      )}
      onPress={() => exporting.csv(sheet, scope)}
    />
  ));
};

export default CsvRows;
