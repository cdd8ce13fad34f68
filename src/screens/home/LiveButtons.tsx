import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Button from '../../components/Button';
import {layout} from '../../components/layout';
import type {Today} from '../../domain/today';
import {activityIcons} from '../../theme/activityIcons';

interface LiveButtonsProps {
  today: Today;
  onStartDown(): void;
  onEndDown(): void;
  onBreak(): void;
  onClock(): void;
}

/** Every button keeps its place in every state. */
const LiveButtons = ({today: {state, openEntry}, ...on}: LiveButtonsProps) => {
  const {t} = useTranslation();
  const isOff = state === 'off';
  return (
    <>
      <View style={layout.pair}>
        <Button
          live
          look="outline"
          icon="stop"
          label={t('home.endDown')}
          disabled={openEntry?.kind !== 'down'}
          onPress={on.onEndDown}
        />
        <Button
          live
          look="outline"
          icon="play"
          label={t('home.startDown')}
          disabled={isOff}
          onPress={on.onStartDown}
        />
      </View>
      <View style={layout.pair}>
        <Button
          live
          look={isOff ? 'filled' : 'outline'}
          tone={isOff ? 'success' : 'danger'}
          icon={isOff ? 'clock-in' : 'clock-out'}
          label={t(isOff ? 'home.clockIn' : 'home.clockOut')}
          onPress={on.onClock}
        />
        <Button
          live
          tone="break"
          icon={activityIcons.break}
          label={t(state === 'onBreak' ? 'home.endBreak' : 'types.break')}
          disabled={isOff}
          onPress={on.onBreak}
        />
      </View>
    </>
  );
};

export default LiveButtons;
