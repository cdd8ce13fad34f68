import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {DownFields} from '../../components/ActivityFields';
import Button from '../../components/Button';
import {layout} from '../../components/layout';
import {useTapGuard} from '../../components/useTapGuard';
import {dotted} from '../../components/wording';
import {blankDown, cleanActivity} from '../../domain/activity';
import {carriedEvent} from '../../domain/suggestions';
import {activityIcons} from '../../theme/activityIcons';
import type {Activity} from '../../types/records';
import {useLabelChips, useOpeningValue} from '../entry/useOpeningValue';

interface StartDownFormProps {
  still: Activity | null;
  /** When the down begins, if not now. */
  at?: number;
  onStill?(): void;
  onConfirm(activity: Activity): void;
}

const StartDownForm = ({still, at, onStill, onConfirm}: StartDownFormProps) => {
  const {t} = useTranslation();
  const once = useTapGuard();
  const chips = useLabelChips();
  const event = useOpeningValue((ledger, now) =>
    still ? still.event : carriedEvent(ledger, at ?? now),
  );
  const [activity, setActivity] = useState(blankDown(event));
  const handleConfirm = once('confirm', () =>
    onConfirm(cleanActivity(activity)),
  );
  return (
    <>
      <DownFields
        activity={activity}
        onChange={setActivity}
        chips={chips}
        still={still}
        onSubmit={handleConfirm}
      />
      <View style={layout.pair}>
        {onStill && (
          <Button
            live
            look="outline"
            tone="still"
            icon={activityIcons.still}
            label={dotted(t('types.still'), still?.tableLabel)}
            disabled={!still}
            onPress={onStill}
          />
        )}
        <Button
          live
          icon="check"
          label={t('common.confirm')}
          onPress={handleConfirm}
        />
      </View>
    </>
  );
};

export default StartDownForm;
