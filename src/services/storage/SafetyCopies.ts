import {newestFirst} from '../../domain/backups';
import {indexLedger} from '../../domain/days';
import {COLLECTIONS} from '../../domain/ledger';
import {joinVersions} from '../../domain/reconcile';
import type {Instant, Month, Records} from '../../types/records';
import type {Services} from '../../types/services';
import {runWork} from '../pacing';
import {decode, encode, monthSlot, type Stored} from './values';

const COPIES_KEPT = 3;
const COPY_KEY = /^(safety\/([^_]+)_(\d+)_[^/]+\/)settings$/;

export interface SafetyCopy {
  /** What each of its keys begins with. */
  id: string;
  createdAt: Instant;
  recordCount: number;
}

type Contents = Omit<Stored, 'device'>;
export type SafetyCopies = ReturnType<typeof createSafetyCopies>;

const copiesAmong = (keys: string[]) =>
  newestFirst(
    keys.flatMap((key): SafetyCopy[] => {
      const [, id, createdAt, count] = COPY_KEY.exec(key) ?? [];
      return id && createdAt
        ? [{id, createdAt, recordCount: Number(count)}]
        : [];
    }),
  );

/** The records as they were before each of the last restores, stored by month. */
export function createSafetyCopies({storage, clock, newId}: Services) {
  async function removeWhere(choose: (copies: SafetyCopy[]) => SafetyCopy[]) {
    try {
      const keys = await storage.getAllKeys();
      const doomed = choose(copiesAmong(keys));
      await storage.removeMany(
        keys.filter(key => doomed.some(({id}) => key.startsWith(id))),
      );
    } catch {
      // A copy too many does no harm, and the next restore tries again.
    }
  }

  return {
    list: async () => copiesAmong(await storage.getAllKeys()),

    async keep({ledger, settings}: Contents, recordCount: number) {
      const id = `safety/${new Date(clock.now()).toISOString()}_${recordCount}_${newId()}/`;
      const lists = Object.entries(ledger).flatMap(([month, records]) =>
        COLLECTIONS.map((name): [string, object] => [
          id + monthSlot(name, month),
          records[name],
        ]),
      );
      await storage.setMany(
        await runWork(encode([...lists, [`${id}settings`, settings]]), clock),
      );
      return id;
    },

    async read(id: string): Promise<Contents> {
      const keys = (await storage.getAllKeys()).filter(key =>
        key.startsWith(id),
      );
      const ledger: Record<Month, Records> = {};
      const settings = {};
      let isWhole = keys.includes(`${id}settings`);
      for (const key of keys) {
        const text = (await storage.getItem(key)) ?? '';
        const read = decode([{key: key.slice(id.length), text}]);
        isWhole &&= read.damaged.length === 0;
        Object.assign(settings, read.settings);
        Object.entries(read.ledger).forEach(([month, records]) => {
          ledger[month] = joinVersions(ledger[month], records);
        });
      }
      if (!isWhole) {
        throw new Error('The safety copy is damaged');
      }
      await runWork(indexLedger(ledger), clock);
      return {ledger, settings};
    },

    discard: (id: string) =>
      removeWhere(copies => copies.filter(copy => copy.id === id)),

    /** Keeps the newest few and the fullest, so a run of wrong restores loses nothing. */
    thin: (latest: string) =>
      removeWhere(copies => {
        const older = copies.filter(({id}) => id !== latest);
        const useful = older.filter(copy => copy.recordCount > 0);
        const fullest = [...useful].sort(
          (a, b) => b.recordCount - a.recordCount,
        )[0];
        const kept = [fullest, ...useful.slice(0, COPIES_KEPT - 1)];
        return older.filter(copy => !kept.includes(copy));
      }),
  };
}
