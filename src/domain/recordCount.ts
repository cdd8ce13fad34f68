import type {ExportFile} from '../types/exportFile';

export const recordCount = ({
  shifts,
  entries,
  payChecks = [],
}: Pick<ExportFile, 'shifts' | 'entries' | 'payChecks'>) =>
  shifts.length + entries.length + payChecks.length;
