import type {Wording} from '../../components/wording';
import {readAmount, readHours} from '../../domain/money';
import {lineKey} from '../../domain/payCheck';
import type {PayLine, PayTerms} from '../../types/records';
import type {Money} from '../entry/useMoney';

export const WAGE = 'wage';

/** What is typed for the wage and for each line, by the line's key. */
export type PayDraft = Record<string, {rate: string; stub: string} | undefined>;

export const draftOf = (
  terms: PayTerms,
  money: Money,
  words: Wording,
): PayDraft => ({
  [WAGE]: {
    rate: money.toField(terms.hourlyRate),
    stub: words.typedAmount(terms.stubHourHundredths, 2),
  },
  ...Object.fromEntries(
    terms.lines.map(line => [
      lineKey(line),
      {
        rate: money.toField(line.rate),
        stub: words.typedAmount(line.stubDowns, 0),
      },
    ]),
  ),
});

export type PayRow = ReturnType<typeof readRow>;

export function readRow(draft: PayDraft, key: string, money: Money) {
  const typed = draft[key] ?? {rate: '', stub: ''};
  return {
    typed,
    rate: money.read(typed.rate),
    stub: key === WAGE ? readHours(typed.stub) : readAmount(typed.stub, 0),
  };
}

export function termsOf(
  draft: PayDraft,
  lines: PayLine[],
  money: Money,
): PayTerms {
  const wage = readRow(draft, WAGE, money);
  return {
    hourlyRate: wage.rate.value,
    stubHourHundredths: wage.stub.value,
    lines: lines.map(line => {
      const {rate, stub} = readRow(draft, lineKey(line), money);
      return {
        event: line.event,
        mixed: line.mixed,
        rate: rate.value,
        stubDowns: stub.value,
      };
    }),
  };
}

export const hasProblem = (draft: PayDraft, money: Money) =>
  Object.keys(draft)
    .map(key => readRow(draft, key, money))
    .some(({rate, stub}) => rate.problem || stub.problem);
