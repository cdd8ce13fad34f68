import {dotted} from '../../components/wording';
import {isDown} from '../../domain/activity';
import {logsIn, type ShiftLog} from '../../domain/days';
import {needsReview} from '../../domain/faults';
import {
  checkPay,
  payCheckFor,
  type PayResult,
  type PayScope,
} from '../../domain/payCheck';
import {daysInScope} from '../../domain/scope';
import {totalsOf, type Totals} from '../../domain/totals';
import type {Ledger, PayTerms} from '../../types/records';
import {
  earnedText,
  lineTitle,
  moneyOrPending,
  verdictsOf,
} from '../paycheck/payWording';
import type {Voice} from './useVoice';

const eventsOf = ({downsByEvent}: Totals, {t}: Voice) =>
  downsByEvent.some(({event}) => event)
    ? downsByEvent.map(({event, downs}) => ({
        label: event ?? t('totals.noEvent'),
        value: t('counts.downs', {count: downs}),
      }))
    : [];

/** Downs by event and tips, for a dealer who uses them. */
export function breakdownOf(totals: Totals, voice: Voice) {
  const {t, money} = voice;
  const {tips, tipOut} = totals;
  const amounts = [
    {label: t('fields.tips'), amount: tips, isShown: tips > 0 || tipOut > 0},
    {label: t('fields.tipOut'), amount: tipOut, isShown: tipOut > 0},
    {label: t('totals.tipsKept'), amount: tips - tipOut, isShown: tipOut > 0},
  ];
  return [
    ...eventsOf(totals, voice),
    ...amounts
      .filter(({isShown}) => isShown)
      .map(({label, amount}) => ({label, value: money.format(amount)})),
  ];
}

function shiftLines(log: ShiftLog, now: number, {words}: Voice) {
  const shift = log.shift?.record;
  let number = 0;
  return [
    dotted(
      words.fullDate(log.date),
      shift && words.timesOf(shift),
      shift?.venue,
    ),
    words.summaryOf(totalsOf([log], now)),
    ...log.entries.map(({record}) => {
      const mark = isDown(record) ? `${(number += 1)}.` : '–';
      return `${mark} ${dotted(words.timesOf(record), words.titleOf(record), record.gameLabel, record.event)}`;
    }),
  ];
}

function payLines(result: PayResult, terms: PayTerms, voice: Voice) {
  const {t, words} = voice;
  const sum = (
    units: string,
    rate: number | undefined,
    earned: number | null,
    stub?: string,
  ) =>
    dotted(
      `${units} × ${moneyOrPending(rate ?? null, voice)} = ${moneyOrPending(earned, voice)}`,
      stub && t('pay.stubSays', {stub}),
    );
  const stubHours = terms.stubHourHundredths;
  return [
    t('titles.PayCheck'),
    sum(
      words.hoursWithUnit(result.shiftMs),
      terms.hourlyRate,
      result.wage,
      stubHours === undefined ? undefined : words.hundredths(stubHours),
    ),
    ...result.lines.map(
      line =>
        `${lineTitle(line, voice)}: ${sum(words.count(line.downs), line.rate, line.earned, line.stubDowns?.toString())}`,
    ),
    `${t('pay.earned')}: ${earnedText(result, voice)}`,
    ...verdictsOf(result, voice),
  ];
}

/** A day or a period as a message to a supervisor. Tips and notes are private, so they stay out. */
export function statementOf(
  ledger: Ledger,
  scope: PayScope,
  now: number,
  voice: Voice,
) {
  const {t, words} = voice;
  const days = daysInScope(ledger, scope);
  const logs = logsIn(days);
  const totals = totalsOf(logs, now);
  const flagged = days
    .filter(day => needsReview(ledger, day, now))
    .map(day => words.fullDate(day.date));
  const check = payCheckFor(ledger, scope);
  const title = dotted(t('statement.title'), words.range(scope), scope.venue);
  const paragraphs = [
    [
      title,
      dotted(
        totals.days > 1 && t('counts.days', {count: totals.days}),
        words.summaryOf(totals),
      ),
      words.typesOf(totals),
      ...eventsOf(totals, voice).map(({label, value}) => `${label}: ${value}`),
    ],
    flagged.length > 0
      ? [`${t('history.needsReview')}: ${dotted(...flagged)}`]
      : [],
    check ? payLines(checkPay(logs, check, now), check, voice) : [],
    ...logs.map(log => shiftLines(log, now, voice)),
  ];
  const text = paragraphs
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'))
    .join('\n\n');
  return {title, text};
}
