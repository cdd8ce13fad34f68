import type {ComponentType} from 'react';
import BackupScreen from '../screens/backup/BackupScreen';
import RestoreScreen from '../screens/backup/RestoreScreen';
import CatchUpScreen from '../screens/catchup/CatchUpScreen';
import EntryEditScreen from '../screens/entry/EntryEditScreen';
import ShiftEditScreen from '../screens/entry/ShiftEditScreen';
import TipsScreen from '../screens/entry/TipsScreen';
import DayDetailScreen from '../screens/history/DayDetailScreen';
import HistoryScreen from '../screens/history/HistoryScreen';
import PayCheckScreen from '../screens/paycheck/PayCheckScreen';
import AboutScreen from '../screens/settings/AboutScreen';
import LicencesScreen from '../screens/settings/LicencesScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import TotalsScreen from '../screens/totals/TotalsScreen';
import type {Routes, ScreenProps} from '../types/routes';

export type InnerRoute = Exclude<keyof Routes, 'Home'>;

/** Every screen but Home. Metro loads a named export at its first use, not at launch. */
export const innerScreens: {
  [Name in InnerRoute]: ComponentType<ScreenProps<Name>>;
} = {
  History: HistoryScreen,
  DayDetail: DayDetailScreen,
  EntryEdit: EntryEditScreen,
  ShiftEdit: ShiftEditScreen,
  Tips: TipsScreen,
  CatchUp: CatchUpScreen,
  Totals: TotalsScreen,
  PayCheck: PayCheckScreen,
  Backup: BackupScreen,
  Restore: RestoreScreen,
  Settings: SettingsScreen,
  About: AboutScreen,
  Licences: LicencesScreen,
};
