import type {ExportFile} from '../types/exportFile';
import type {Records} from '../types/records';
import type {RECORD_KINDS} from './ledger';
import {MAX_FILE_MEGABYTES} from './limits';
import {envelopeSchema, recordSchemas, versionSchema} from './schemas';
import {visitEach, type Work} from './work';

type RecordKind = (typeof RECORD_KINDS)[number];

export type FileProblem =
  | {
      cause:
        'tooLarge' | 'empty' | 'notJson' | 'cutShort' | 'tooDeep' | 'notExport';
    }
  | {cause: 'newerVersion' | 'unknownVersion'; version: number}
  | {cause: 'badField'; field: string}
  | {
      cause: 'badRecord' | 'repeatedId';
      kind: RecordKind;
      position: number;
      field: string;
    }
  | {cause: 'otherCurrency'; currency: string};

export class FileError extends Error {
  readonly problem: FileProblem;

  constructor(problem: FileProblem) {
    super(`File refused: ${JSON.stringify(problem)}`);
    this.problem = problem;
  }
}

export function checkFileSize(bytes: number) {
  if (bytes > MAX_FILE_MEGABYTES * 1_000_000) {
    throw new FileError({cause: 'tooLarge'});
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    if (error instanceof RangeError) {
      throw new FileError({cause: 'tooDeep'});
    }
    const brackets = text.replace(/"(?:\\.|[^"\\]){0,5000}"?|[^"{}]+/g, '');
    const isUnclosed =
      brackets.replaceAll('}', '').length * 2 > brackets.length;
    throw new FileError({
      cause: text.startsWith('{') && isUnclosed ? 'cutShort' : 'notJson',
    });
  }
}

/** Parses a file and checks all but its records. */
export function openEnvelope(fileText: string) {
  checkFileSize(fileText.length);
  // A byte-order mark counts as white space here.
  const text = fileText.trim();
  if (text === '') {
    throw new FileError({cause: 'empty'});
  }
  const json = parseJson(text);
  const version = versionSchema.safeParse(json).data?.schemaVersion;
  if (version === undefined) {
    throw new FileError({cause: 'notExport'});
  }
  if (version !== 1) {
    throw new FileError({
      cause: version > 1 ? 'newerVersion' : 'unknownVersion',
      version,
    });
  }
  const {data, error} = envelopeSchema.safeParse(json);
  if (!data) {
    throw new FileError({
      cause: 'badField',
      field: error.issues[0]?.path.join('.') ?? '',
    });
  }
  return data;
}

function* checkedList<Kind extends RecordKind>(kind: Kind, items: unknown[]) {
  const byId = new Map<string, Records[Kind][number]>();
  yield* visitEach(items, (item, index) => {
    const {data, error} = recordSchemas[kind].safeParse(item);
    if (!data || byId.has(data.id)) {
      throw new FileError({
        cause: data ? 'repeatedId' : 'badRecord',
        kind,
        position: index + 1,
        field: error?.issues[0]?.path.join('.') || 'id',
      });
    }
    byId.set(data.id, data);
  });
  return [...byId.values()];
}

/** A file is accepted whole or not at all. */
export function* checkedFile(
  envelope: ReturnType<typeof openEnvelope>,
): Work<ExportFile> {
  return {
    schemaVersion: 1,
    exportedAt: envelope.exportedAt,
    shifts: yield* checkedList('shifts', envelope.shifts),
    entries: yield* checkedList('entries', envelope.entries),
    payChecks: yield* checkedList('payChecks', envelope.payChecks ?? []),
    settings: envelope.settings,
  };
}
