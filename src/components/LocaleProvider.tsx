import {useMemo, useState, type PropsWithChildren} from 'react';
import {I18nextProvider} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {createI18n} from '../i18n/createI18n';
import {useServices} from '../services/ServicesContext';
import {useOnForeground} from './useOnForeground';
import {createWording, WordingContext} from './wording';

const LocaleProvider = ({children}: PropsWithChildren) => {
  const {readLocale, clock} = useServices();
  const [locale, setLocale] = useState(readLocale);
  const i18n = useMemo(() => createI18n(locale), [locale]);
  const wording = useMemo(() => createWording(i18n.t, locale), [i18n, locale]);

  // The phone does not announce a new zone or clock style.
  useOnForeground(() => {
    clock.refreshZone?.();
    const latest = readLocale();
    setLocale(shallowEqual(latest, locale) ? locale : latest);
  });

  return (
    <I18nextProvider i18n={i18n}>
      <WordingContext value={wording}>{children}</WordingContext>
    </I18nextProvider>
  );
};

export default LocaleProvider;
