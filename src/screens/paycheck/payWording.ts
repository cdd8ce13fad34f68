import {dotted} from '../../components/wording';
import type {Difference, PayResult} from '../../domain/payCheck';
import type {PayLine} from '../../types/records';
import type {Voice} from '../totals/useVoice';

export const moneyOrPending = (amount: number | null, {t, money}: Voice) =>
  amount === null ? t('pay.pending') : money.format(amount);

export const lineTitle = ({event, mixed}: PayLine, {t}: Voice) =>
  event
    ? dotted(event, mixed && t('pay.mixed'))
    : t(mixed ? 'pay.mixedDowns' : 'figures.downs');

export function earnedText({earned, isPending}: PayResult, voice: Voice) {
  const known = voice.money.format(earned);
  if (!isPending) {
    return known;
  }
  return earned === 0
    ? voice.t('pay.pending')
    : voice.t('pay.plusPending', {known});
}

function differenceText({unit, side, count, amount}: Difference, voice: Voice) {
  const {t, words} = voice;
  return t(`pay.${side}`, {
    units:
      unit === 'downs'
        ? t('counts.downs', {count})
        : t('units.hours', {hours: words.hundredths(count)}),
    amount: moneyOrPending(amount, voice),
  });
}

export const verdictsOf = (
  {differences, hasStub}: Pick<PayResult, 'differences' | 'hasStub'>,
  voice: Voice,
) =>
  hasStub && differences.length === 0
    ? [voice.t('pay.matches')]
    : differences.map(difference => differenceText(difference, voice));
