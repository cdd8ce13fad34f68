import {useTranslation} from 'react-i18next';
import {useWording} from '../../components/wording';
import {useMoney} from '../entry/useMoney';

export type Voice = ReturnType<typeof useVoice>;

/** All that it takes to put totals and pay into words outside a component. */
export const useVoice = () => ({
  t: useTranslation().t,
  words: useWording(),
  money: useMoney(),
});
