import type {Entry, Instant, PayCheck, Shift} from './records';
import type {Settings} from './settings';

export interface ExportFile {
  schemaVersion: 1;
  exportedAt: Instant;
  shifts: Shift[];
  entries: Entry[];
  payChecks?: PayCheck[];
  settings: Settings;
}
