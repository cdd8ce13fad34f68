import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Caption} from '../../components/AppText';
import Button from '../../components/Button';
import CancelButton from '../../components/CancelButton';
import Dialog from '../../components/Dialog';
import {layout} from '../../components/layout';
import {dotted, useWording} from '../../components/wording';
import {recordCount} from '../../domain/recordCount';
import type {RestoreMode} from '../../domain/restore';
import type {RestoreOffer} from '../../store/restoreSources';
import UnreadableBanner from '../recovery/UnreadableBanner';

const EFFECTS = ['added', 'changed', 'removed'] as const;

const RestorePreview = ({
  offer: {file, effects},
  onClose,
}: {
  offer: RestoreOffer;
  onClose(mode?: RestoreMode): void;
}) => {
  const {t} = useTranslation();
  const words = useWording();
  return (
    <Dialog
      title={t('restore.question')}
      message={dotted(
        words.momentOf(file.exportedAt),
        t('counts.records', {count: recordCount(file)}),
      )}
      onClose={() => onClose()}>
      <UnreadableBanner consequence="restore" />
      {(['merge', 'replace'] as const).map(mode => (
        <View key={mode} style={layout.stack}>
          <View>
            <Caption>{t(`restore.${mode}Line`)}</Caption>
            <Caption
              strong
              testID={`${mode}-effect`}
              tone={effects[mode].removed > 0 ? 'danger' : 'text'}>
              {dotted(
                ...EFFECTS.map(effect =>
                  t(`restore.${effect}`, {
                    number: words.count(effects[mode][effect]),
                  }),
                ),
              )}
            </Caption>
          </View>
          <Button
            tone={mode === 'merge' ? 'primary' : 'danger'}
            label={t(`restore.${mode}`)}
            onPress={() => onClose(mode)}
          />
        </View>
      ))}
      <Caption>{t('restore.safetyLine')}</Caption>
      <CancelButton onPress={() => onClose()} />
    </Dialog>
  );
};

export default RestorePreview;
