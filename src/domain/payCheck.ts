import type {
  Change,
  DateRange,
  Ledger,
  Moment,
  PayCheck,
  PayLine,
  PayTerms,
} from '../types/records';
import {resolveStills} from './activity';
import {monthOf} from './calendar';
import type {ShiftLog} from './days';
import {cleanLabel, labelKey, sameLabel} from './labels';
import {monthsOf} from './ledger';
import {create, discard, revise, withoutUnset} from './revisions';
import {HOUR, hourHundredths, msOf} from './time';
import {totalsOf} from './totals';

export interface PayScope extends DateRange {
  venue?: string;
}

export const lineKey = ({event, mixed}: PayLine) =>
  `${mixed}:${labelKey(event)}`;

/** Null is "pending": a missing rate is never read as zero. */
type Money = number | null;

function worth(units: number, rate: number | undefined): Money {
  if (units === 0) {
    return 0;
  }
  return rate === undefined ? null : units * rate;
}

const roundedShare = (amount: Money, divisor: number) =>
  amount === null ? null : Math.round(amount / divisor);

const sum = (amounts: Money[]) =>
  amounts.reduce(
    (total, each) => (total === null || each === null ? null : total + each),
    0,
  );

/** The period's downs by event and mixed or not, and any saved line besides. */
function countLines(logs: readonly ShiftLog[], saved: PayLine[]) {
  const lines = new Map<string, PayLine & {downs: number}>();
  logs
    .flatMap(log => resolveStills(log.entries.map(({record}) => record)))
    .forEach(down => {
      const fresh = {
        event: cleanLabel(down.event),
        mixed: down.downType === 'mix',
        downs: 0,
      };
      const line = lines.get(lineKey(fresh)) ?? fresh;
      line.downs += 1;
      lines.set(lineKey(fresh), line);
    });
  saved.forEach(line =>
    lines.set(lineKey(line), {...line, downs: 0, ...lines.get(lineKey(line))}),
  );
  return [...lines.values()];
}

/** Where the stub differs from the dealer's record. Hours are in hundredths. */
export interface Difference {
  unit: 'downs' | 'hours';
  side: 'short' | 'over';
  count: number;
  amount: Money;
}

function differences(
  unit: Difference['unit'],
  rows: {logged: number; stub?: number; rate?: number}[],
) {
  return (['short', 'over'] as const).flatMap((side): Difference[] => {
    const gaps = rows.map(({logged, stub = logged, rate}) => ({
      count: Math.max(0, side === 'short' ? logged - stub : stub - logged),
      rate,
    }));
    const count = gaps.reduce((total, gap) => total + gap.count, 0);
    const exact = sum(gaps.map(gap => worth(gap.count, gap.rate)));
    const amount = roundedShare(exact, unit === 'hours' ? 100 : 1);
    return count > 0 ? [{unit, side, count, amount}] : [];
  });
}

export type PayResult = ReturnType<typeof checkPay>;

export function checkPay(
  logs: readonly ShiftLog[],
  terms: PayTerms,
  now: number,
) {
  const {shiftMs} = totalsOf(logs, now);
  const asRow = (line: PayLine & {downs: number}) => ({
    logged: line.downs,
    stub: line.stubDowns,
    rate: line.rate,
  });
  const hours = {
    logged: hourHundredths(shiftMs),
    stub: terms.stubHourHundredths,
    rate: terms.hourlyRate,
  };
  const wage = roundedShare(worth(shiftMs, terms.hourlyRate), HOUR);
  const lines = countLines(logs, terms.lines).map(line => ({
    ...line,
    earned: worth(line.downs, line.rate),
    differences: differences('downs', [asRow(line)]),
  }));
  const parts = [wage, ...lines.map(line => line.earned)];
  return {
    shiftMs,
    wage,
    lines,
    /** Of the parts whose rate is known. */
    earned: parts.reduce<number>((total, part) => total + (part ?? 0), 0),
    isPending: parts.includes(null),
    hasStub: [hours, ...lines.map(asRow)].some(row => row.stub !== undefined),
    differences: [
      ...differences('downs', lines.map(asRow)),
      ...differences('hours', [hours]),
    ],
  };
}

const lastEditedFirst = (a: PayCheck, b: PayCheck) =>
  msOf(b.updatedAt) - msOf(a.updatedAt);

/** Latest period first. */
export const savedPayChecks = (ledger: Ledger) =>
  monthsOf(ledger)
    .flatMap(({records}) => records.payChecks)
    .filter(check => !check.deleted)
    .sort((a, b) =>
      a.from === b.from ? lastEditedFirst(a, b) : a.from < b.from ? 1 : -1,
    );

export const payCheckFor = (ledger: Ledger, {from, to, venue}: PayScope) =>
  ledger[monthOf(from)]?.payChecks
    .filter(check => !check.deleted && check.from === from && check.to === to)
    .sort(lastEditedFirst)
    .find(check => sameLabel(check.venue, venue));

export function savePayCheck(
  ledger: Ledger,
  {from, to, venue}: PayScope,
  {hourlyRate, stubHourHundredths, lines}: PayTerms,
  moment: Moment,
): Change {
  const saved = payCheckFor(ledger, {from, to, venue});
  const terms = {
    hourlyRate,
    stubHourHundredths,
    lines: lines
      .filter(line => (line.rate ?? line.stubDowns) !== undefined)
      .map(({event, mixed, rate, stubDowns}) =>
        withoutUnset({event, mixed, rate, stubDowns}),
      ),
  };
  return {
    payChecks: [
      saved
        ? revise(saved, terms, moment.now)
        : create<PayCheck>({from, to, venue, ...terms}, moment),
    ],
  };
}

export const deletePayCheck = (check: PayCheck, now: number): Change => ({
  payChecks: [discard(check, now)],
});
