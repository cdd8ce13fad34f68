import {useWording} from '../../components/wording';
import {readAmount} from '../../domain/money';
import {useAppSelector} from '../../store/hooks';

export type Money = ReturnType<typeof useMoney>;

/** Amounts in the dealer's currency, which is the region's until one is chosen. */
export function useMoney() {
  const words = useWording();
  const currency =
    useAppSelector(state => state.settings.currency) ?? words.locale.currency;
  const decimals = words.moneyDecimals(currency);
  return {
    currency,
    decimals,
    format: (amount: number) => words.money(amount, currency),
    toField: (amount: number | undefined) =>
      words.typedAmount(amount, decimals),
    read: (typed: string) => readAmount(typed, decimals),
  };
}
