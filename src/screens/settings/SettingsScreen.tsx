import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Page from '../../components/Page';
import RowGroup, {
  ActionRow,
  InfoRow,
  SwitchRow,
} from '../../components/RowGroup';
import Sheet from '../../components/Sheet';
import {useWording} from '../../components/wording';
import {useServices} from '../../services/ServicesContext';
import {useAppDispatch, useSettings} from '../../store/hooks';
import {settingsChanged} from '../../store/settingsSlice';
import type {ScreenProps} from '../../types/routes';
import type {Settings} from '../../types/settings';
import {useMoney} from '../entry/useMoney';
import CurrencyForm from './CurrencyForm';
import DownLengthRow from './DownLengthRow';
import PayScheduleSheet from './PayScheduleSheet';

const THEME_ICONS = {
  standard: 'white-balance-sunny',
  tournament: 'poker-chip',
} as const;

const SettingsScreen = ({navigation}: ScreenProps<'Settings'>) => {
  const {t} = useTranslation();
  const {uses24Hours} = useWording();
  const {backupStore} = useServices();
  const {currency} = useMoney();
  const dispatch = useAppDispatch();
  const settings = useSettings();
  const [sheet, setSheet] = useState<'schedule' | 'currency' | null>(null);

  const handleChange = (patch: Partial<Settings>) =>
    dispatch(settingsChanged(patch));
  const handleCloseSheet = () => setSheet(null);

  return (
    <Page flush>
      <RowGroup title={t('settings.records')}>
        <ActionRow
          icon="cloud-upload-outline"
          title={t('titles.Backup')}
          subtitle={t('settings.backupLine')}
          onPress={() => navigation.navigate('Backup')}
        />
        {backupStore && (
          <SwitchRow
            icon="cloud-sync-outline"
            title={t('settings.backUpAtClockOut')}
            subtitle={t('settings.backUpAtClockOutLine')}
            value={settings.backupAtClockOut ?? false}
            onChange={isOn =>
              handleChange({backupAtClockOut: isOn || undefined})
            }
          />
        )}
      </RowGroup>

      <RowGroup title={t('settings.theme')}>
        {(['standard', 'tournament'] as const).map(theme => (
          <ActionRow
            key={theme}
            role="radio"
            aria-checked={theme === settings.theme}
            icon={THEME_ICONS[theme]}
            mark={
              theme === settings.theme ? 'radiobox-marked' : 'radiobox-blank'
            }
            title={t(`settings.${theme}`)}
            subtitle={t(`settings.${theme}Line`)}
            onPress={() => handleChange({theme})}
          />
        ))}
      </RowGroup>

      <RowGroup title={t('settings.logging')}>
        <DownLengthRow
          minutes={settings.defaultDownMinutes}
          onChange={defaultDownMinutes => handleChange({defaultDownMinutes})}
        />
        <SwitchRow
          icon="debug-step-over"
          title={t('settings.autoEnd')}
          subtitle={t('settings.autoEndLine')}
          value={settings.autoEndDown}
          onChange={autoEndDown => handleChange({autoEndDown})}
        />
        <InfoRow
          icon="clock-outline"
          title={t('settings.timeFormat')}
          subtitle={t('settings.timeFormatLine', {
            hours: uses24Hours ? 24 : 12,
          })}
        />
      </RowGroup>

      <RowGroup title={t('settings.pay')}>
        <ActionRow
          icon="calendar-sync-outline"
          title={t('periods.pay')}
          subtitle={
            settings.paySchedule
              ? t(`schedules.${settings.paySchedule.every}`)
              : t('settings.notSet')
          }
          onPress={() => setSheet('schedule')}
        />
        <ActionRow
          icon="cash"
          title={t('settings.currency')}
          subtitle={currency}
          onPress={() => setSheet('currency')}
        />
      </RowGroup>

      <RowGroup title={t('about.name')}>
        <ActionRow
          icon="information-outline"
          title={t('titles.About')}
          subtitle={t('settings.aboutLine')}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>

      <PayScheduleSheet
        isOpen={sheet === 'schedule'}
        onClose={handleCloseSheet}
      />
      <Sheet
        title={t('settings.currency')}
        isOpen={sheet === 'currency'}
        onClose={handleCloseSheet}>
        <CurrencyForm onDone={handleCloseSheet} />
      </Sheet>
    </Page>
  );
};

export default SettingsScreen;
