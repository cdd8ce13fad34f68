import {View} from 'react-native';
import AppText, {Caption} from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DeleteButton from '../../components/DeleteButton';
import {layout} from '../../components/layout';
import Numeral from '../../components/Numeral';
import Page from '../../components/Page';
import {useNow} from '../../components/useScreenClock';
import {dotted} from '../../components/wording';
import {logsIn} from '../../domain/days';
import {sameLabel} from '../../domain/labels';
import {
  checkPay,
  lineKey,
  payCheckFor,
  savedPayChecks,
  savePayCheck,
} from '../../domain/payCheck';
import {daysInScope} from '../../domain/scope';
import {consult} from '../../store/editing';
import {useAppDispatch, useLedger} from '../../store/hooks';
import {fontSizes} from '../../theme/tokens';
import type {ScreenProps} from '../../types/routes';
import {useDeletion} from '../entry/useDeletion';
import {useForm} from '../entry/useForm';
import {useOpeningValue} from '../entry/useOpeningValue';
import UnreadableBanner from '../recovery/UnreadableBanner';
import ReviewNotice from '../totals/ReviewNotice';
import {useVoice} from '../totals/useVoice';
import {
  draftOf,
  hasProblem,
  readRow,
  termsOf,
  WAGE,
  type PayRow,
} from './payDraft';
import PayRowCard from './PayRowCard';
import {earnedText, lineTitle, verdictsOf} from './payWording';

const PayCheckScreen = ({
  route: {params: scope},
  navigation,
}: ScreenProps<'PayCheck'>) => {
  const voice = useVoice();
  const {t, words, money} = voice;
  const dispatch = useAppDispatch();
  const deletion = useDeletion();
  const ledger = useLedger();
  const now = useNow();
  const saved = payCheckFor(ledger, scope);
  const form = useForm(
    useOpeningValue(() => {
      // The wage seldom changes. Down rates are new each time.
      const hourlyRate = savedPayChecks(ledger).find(check =>
        sameLabel(check.venue, scope.venue),
      )?.hourlyRate;
      return draftOf(saved ?? {hourlyRate, lines: []}, money, words);
    }),
  );

  const days = daysInScope(ledger, scope);
  const logs = logsIn(days);
  const terms = termsOf(
    form.draft,
    checkPay(logs, saved ?? {lines: []}, now).lines,
    money,
  );
  const result = checkPay(logs, terms, now);
  const fieldsOf = (key: string) => ({
    row: readRow(form.draft, key, money),
    onChange: (typed: PayRow['typed']) => form.edit({[key]: typed}),
  });

  const handleSave = form.submit(async () => {
    if (hasProblem(form.draft, money)) {
      return form.refuse();
    }
    form.finish(
      await dispatch(
        consult((loaded, moment) => savePayCheck(loaded, scope, terms, moment)),
      ),
      'payCheckSaved',
    );
    navigation.goBack();
  });

  const footer = (
    <Card>
      <View role="status">
        <View style={layout.spread}>
          <AppText strong>{t('pay.earned')}</AppText>
          <Numeral testID="pay-earned" points={fontSizes.heading}>
            {earnedText(result, voice)}
          </Numeral>
        </View>
        {verdictsOf(result, voice).map(verdict => (
          <AppText
            key={verdict}
            strong
            tone={result.differences.length > 0 ? 'danger' : 'success'}>
            {verdict}
          </AppText>
        ))}
      </View>
      <Button label={t('common.save')} onPress={handleSave} />
    </Card>
  );

  return (
    <Page footer={footer}>
      <AppText strong style={layout.centred}>
        {dotted(words.range(scope), scope.venue)}
      </AppText>
      <UnreadableBanner consequence="totals" />
      <ReviewNotice days={days} now={now} />
      <PayRowCard
        unit="hours"
        title={t('pay.wage')}
        logged={words.hoursWithUnit(result.shiftMs)}
        earned={result.wage}
        differs={result.differences.some(({unit}) => unit === 'hours')}
        {...fieldsOf(WAGE)}
      />
      {result.lines.map(line => (
        <PayRowCard
          key={lineKey(line)}
          unit="downs"
          title={lineTitle(line, voice)}
          logged={t('counts.downs', {count: line.downs})}
          earned={line.earned}
          differs={line.differences.length > 0}
          {...fieldsOf(lineKey(line))}
        />
      ))}
      <Caption>{t('pay.notes')}</Caption>
      {saved && (
        <DeleteButton
          label={t('pay.delete')}
          onPress={form.remove(() => deletion.ofPayCheck(saved))}
        />
      )}
    </Page>
  );
};

export default PayCheckScreen;
