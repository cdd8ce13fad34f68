import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Page, {Inset} from '../../components/Page';
import RowGroup, {
  ActionRow,
  RowPanel,
  SwitchRow,
} from '../../components/RowGroup';
import {RangeInputs} from '../../components/TimeInput';
import {useWording} from '../../components/wording';
import {localDate} from '../../domain/calendar';
import {monthAround} from '../../domain/periods';
import {useServices} from '../../services/ServicesContext';
import {useAppSelector} from '../../store/hooks';
import type {DateRange} from '../../types/records';
import UnreadableBanner from '../recovery/UnreadableBanner';
import CloudGroup from './CloudGroup';
import CsvRows from './CsvRows';
import LocalSources from './LocalSources';
import UndoRestoreBanner from './UndoRestoreBanner';
import {useExporting} from './useExporting';

const BackupScreen = () => {
  const {t} = useTranslation();
  const words = useWording();
  const {backupStore, clock} = useServices();
  const exporting = useExporting();
  const canUndo = useAppSelector(state => !!state.device.undoableCopy);
  const [range, setRange] = useState<DateRange>();

  return (
    <Page flush footer={canUndo && <UndoRestoreBanner />}>
      <UnreadableBanner consequence="export" wrapper={Inset} />
      {backupStore && <CloudGroup />}
      <RowGroup title={t('backup.export')}>
        <ActionRow
          icon="export-variant"
          title={t('backup.exportAll')}
          subtitle={t('backup.exportAllLine')}
          onPress={() => exporting.json()}
        />
        <SwitchRow
          icon="calendar-range"
          title={t('backup.chooseRange')}
          value={range !== undefined}
          onChange={isOn =>
            setRange(isOn ? monthAround(localDate(clock.now())) : undefined)
          }
        />
        {range && (
          <>
            <RowPanel>
              <RangeInputs range={range} onChange={setRange} />
            </RowPanel>
            <ActionRow
              icon="code-json"
              title={t('backup.exportRange')}
              subtitle={words.range(range)}
              onPress={() => exporting.json(range)}
            />
          </>
        )}
        <CsvRows scope={range} />
      </RowGroup>
      <LocalSources />
    </Page>
  );
};

export default BackupScreen;
