import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {CalendarDate, DateRange, Entry, Instant, Shift} from './records';

export type Routes = {
  Home: undefined;
  History: undefined;
  DayDetail: {date: CalendarDate};
  EntryEdit: {
    date: CalendarDate;
    entry?: Entry;
    gap?: {start: Instant; end: Instant};
  };
  ShiftEdit: {date?: CalendarDate; shift?: Shift};
  Tips: {shift: Shift};
  CatchUp: {date?: CalendarDate; shift?: Shift; gapStart?: Instant};
  Totals: undefined;
  PayCheck: DateRange & {venue?: string};
  Backup: undefined;
  Restore: undefined;
  Settings: undefined;
  About: undefined;
  Licences: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

export type Navigation = NativeStackNavigationProp<Routes>;
