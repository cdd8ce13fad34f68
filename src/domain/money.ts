import type {Records} from '../types/records';
import {MAX_AMOUNT} from './limits';

type AmountProblem = 'notAmount' | 'ambiguous' | 'tooPrecise' | 'tooLarge';

/** An empty field has neither a value nor a problem. */
export interface TypedAmount {
  value?: number;
  problem?: AmountProblem;
}

// "$", "US$", "€" or "USD", but not "1.5k".
const SIGN = '(?:[a-z]{0,3}[$£¥\\u20a0-\\u20bf]|[a-z]{3})';
const CURRENCY_SIGN = new RegExp(`^${SIGN}\\s*|\\s*${SIGN}$`, 'gi');
const GROUPED = /^[1-9]\d{0,2}([.,\s'’])(?:\d{2,3}\1)*\d{3}$/;

/** The whole and decimal digits of a number that may have either mark for either job. */
function splitNumber(text: string, decimals: number) {
  const mark = GROUPED.exec(text)?.[1];
  if (mark) {
    const hasOneMark = /^\d+[.,]\d+$/.test(text);
    if (!hasOneMark || decimals === 0) {
      return {whole: text.replace(/\D/g, ''), fraction: ''};
    }
    if (decimals < 3 || mark === ',') {
      return 'ambiguous';
    }
  }
  const [, whole = '', point, fraction = ''] =
    /^(.*?)(?:([.,])(\d*))?$/.exec(text) ?? [];
  const groupMark = GROUPED.exec(whole)?.[1];
  const isNumber = groupMark
    ? groupMark !== point
    : /^\d+$/.test(whole + fraction);
  return isNumber ? {whole: whole.replace(/\D/g, ''), fraction} : 'notAmount';
}

/** Whole minor units: "12.5", "$12.50" and "12,50" are all 1250. */
export function readAmount(typed: string, decimals: number): TypedAmount {
  if (typed.trim() === '') {
    return {};
  }
  const parts = splitNumber(typed.trim().replace(CURRENCY_SIGN, ''), decimals);
  if (typeof parts === 'string') {
    return {problem: parts};
  }
  const fraction = parts.fraction.replace(/0+$/, '');
  if (fraction.length > decimals) {
    return {problem: 'tooPrecise'};
  }
  const value = Number(parts.whole + fraction.padEnd(decimals, '0'));
  return value > MAX_AMOUNT ? {problem: 'tooLarge'} : {value};
}

/** Hundredths of an hour. Stubs print "96.5" or "96:30". */
export function readHours(typed: string): TypedAmount {
  const text = typed.trim().replace(/(\d)\s*h[a-z]*$/i, '$1');
  const [, hours, minutes] = /^(\d{1,5}):([0-5]\d)$/.exec(text) ?? [];
  return hours
    ? {value: Number(hours) * 100 + Math.round((Number(minutes) * 100) / 60)}
    : readAmount(text, 2);
}

export const holdsMoney = ({shifts, payChecks}: Records) =>
  payChecks.some(check => !check.deleted) ||
  shifts.some(
    shift => !shift.deleted && (shift.tips ?? shift.tipOut) !== undefined,
  );
