import {COLLECTIONS, noRecords, type Collection} from '../../domain/ledger';
import {joinVersions} from '../../domain/reconcile';
import {preferenceSchemas, recordSchemas} from '../../domain/schemas';
import type {Work} from '../../domain/work';
import type {Ledger, Month, Records} from '../../types/records';
import type {DeviceState, Settings} from '../../types/settings';

/** Android cannot read over about 2 MB, and a character takes up to 3 bytes. */
const MOST_CHARACTERS = 600_000;

/** Stands in a key that is about to be removed. */
export const EMPTIED = 'null';

export interface Stored {
  ledger: Ledger;
  settings: Partial<Settings>;
  device: Partial<DeviceState>;
}

export interface StoredValue {
  key: string;
  text: string;
}

/** A slot is one thing stored, under its own name or several `name#part` keys. */
export const slotOf = (key: string) => key.replace(/#.*/, '');

export const monthSlot = (collection: Collection, month: Month) =>
  `${collection}/${month}`;

export function placeOf(slot: string) {
  const [name, month] = slot.split('/');
  const collection = COLLECTIONS.find(each => each === name);
  return collection && month ? {collection, month} : undefined;
}

const isPreference = (slot: string): slot is keyof typeof preferenceSchemas =>
  slot === 'settings' || slot === 'device' || slot === 'open';

function textsOf(content: object): string[] {
  const text = JSON.stringify(content);
  if (!Array.isArray(content) || text.length <= MOST_CHARACTERS) {
    return text === '[]' ? [] : [text];
  }
  const half = Math.ceil(content.length / 2);
  return [content.slice(0, half), content.slice(half)].flatMap(textsOf);
}

/** Each content as JSON under its key, in numbered parts if it is too long. */
export function* encode(
  contents: [key: string, content: object][],
): Work<Record<string, string>> {
  const values: Record<string, string> = {};
  for (const [index, [key, content]] of contents.entries()) {
    // A tap changes so few values that it never waits for a second slice.
    if (index >= COLLECTIONS.length) {
      yield 0;
    }
    textsOf(content).forEach((text, part) => {
      values[part === 0 ? key : `${key}#${part}`] = text;
    });
  }
  return values;
}

function parse(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** All that is sound in these values. A bad record does not cost its neighbours. */
export function decode(values: StoredValue[]) {
  const ledger: Record<Month, Records> = {};
  const preferences: Omit<Stored, 'ledger'> & {open: {months?: Month[]}} = {
    settings: {},
    device: {},
    open: {},
  };

  function takeWhole({key, text}: StoredValue) {
    const slot = slotOf(key);
    const json = parse(text);
    if (isPreference(slot)) {
      const {data, success} = preferenceSchemas[slot].safeParse(json);
      Object.assign(preferences[slot], data);
      return success;
    }
    const place = placeOf(slot);
    if (!place || !Array.isArray(json)) {
      return false;
    }
    const sound = json.flatMap(
      item => recordSchemas[place.collection].safeParse(item).data ?? [],
    );
    ledger[place.month] = joinVersions(ledger[place.month], {
      ...noRecords(),
      [place.collection]: sound,
    });
    return sound.length === json.length;
  }

  const damaged = values.filter(
    value => value.text !== EMPTIED && !takeWhole(value),
  );
  return {ledger, ...preferences, damaged};
}
