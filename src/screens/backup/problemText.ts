import type {TFunction} from 'i18next';
import {FileError} from '../../domain/fileReading';
import {MAX_FILE_MEGABYTES} from '../../domain/limits';
import {CloudError} from '../../services/CloudError';

/** The cause of a refused file or a failed iCloud call. Other errors have none to name. */
export function problemText(error: unknown, t: TFunction) {
  if (error instanceof CloudError) {
    return t(`cloud.${error.failure}`);
  }
  if (!(error instanceof FileError)) {
    return undefined;
  }
  const {problem} = error;
  switch (problem.cause) {
    case 'badRecord':
    case 'repeatedId':
      return t(`files.${problem.cause}`, {
        record: t(`files.kinds.${problem.kind}`, {position: problem.position}),
        field: problem.field,
      });
    default:
      return t(`files.${problem.cause}`, {
        replace: {...problem, megabytes: MAX_FILE_MEGABYTES},
      });
  }
}
