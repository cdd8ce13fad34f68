import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Button from '../../components/Button';
import {layout} from '../../components/layout';
import {activityIcons} from '../../theme/activityIcons';
import type {Entry} from '../../types/records';
import EntryClock from './EntryClock';

interface BreakPanelProps {
  entry: Entry | undefined;
  onStartDown(): void;
  onEnd(): void;
}

/** End Break lies where Break was on Home, so a double tap meets the same guard. */
const BreakPanel = ({
  entry,
  onStartDown,
  onEnd,
  children,
}: PropsWithChildren<BreakPanelProps>) => {
  const {t} = useTranslation();
  return (
    <>
      {entry && <EntryClock entry={entry} isInView />}
      <View style={layout.stack}>
        {children}
        <View style={layout.pair}>
          <Button
            live
            look="outline"
            icon="play"
            label={t('home.startDown')}
            onPress={onStartDown}
          />
          <Button
            live
            tone="break"
            icon={activityIcons.break}
            label={t('home.endBreak')}
            onPress={onEnd}
          />
        </View>
      </View>
    </>
  );
};

export default BreakPanel;
