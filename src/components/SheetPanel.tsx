import BottomSheet, {
  BottomSheetScrollView,
  BottomSheetTextInput,
} from '@gorhom/bottom-sheet';
import {useEffect, useRef, useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../theme/ThemeContext';
import {radii, space} from '../theme/tokens';
import {Title} from './AppText';
import {IconButton} from './Button';
import {layout} from './layout';
import {InputContext} from './TextField';
import {DOUBLE_TAP_MS} from './useTapGuard';

export const SLIDE_MS = 220;
const SLIDE = {duration: SLIDE_MS};

interface SheetPanelProps {
  title: string;
  isLeaving: boolean;
  onDismiss(): void;
}

function useHasLasted(ms: number) {
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasLasted(true), ms);
    return () => clearTimeout(timer);
  }, [ms]);
  return hasLasted;
}

// A named export, so that Metro loads the sheet and Reanimated at first use.
export const SheetPanel = ({
  title,
  isLeaving,
  onDismiss,
  children,
}: PropsWithChildren<SheetPanelProps>) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {top, bottom} = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const snapIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: snapIndex.value + 1,
  }));
  // The second half of a double tap must hit neither a passing button nor the backdrop.
  const hasArrived = useHasLasted(SLIDE_MS);
  const isBackdropLive = useHasLasted(DOUBLE_TAP_MS);

  useEffect(() => {
    if (isLeaving) {
      sheet.current?.forceClose();
    }
  }, [isLeaving]);

  return (
    <View aria-hidden={isLeaving} style={styles.stage}>
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={isBackdropLive ? onDismiss : undefined}>
        <Animated.View
          style={[layout.fill, {backgroundColor: colors.scrim}, backdropStyle]}
        />
      </View>
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={snapIndex}
        animationConfigs={SLIDE}
        backgroundComponent={null}
        handleComponent={null}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        topInset={top + space.close}
        onClose={onDismiss}
        style={[styles.sheet, {backgroundColor: colors.card}]}>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onDismiss}
            style={[styles.content, {paddingBottom: bottom + space.close}]}>
            <View style={layout.row}>
              <Title size="heading" style={layout.fill}>
                {title}
              </Title>
              <IconButton
                icon="close"
                tone="muted"
                label={t('common.close')}
                onPress={onDismiss}
              />
            </View>
            <InputContext value={BottomSheetTextInput}>{children}</InputContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
      {(isLeaving || !hasArrived) && (
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  stage: {width: '100%', height: '100%', overflow: 'hidden'},
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
  },
  content: {
    gap: space.apart,
    paddingHorizontal: space.edge,
    paddingTop: space.close,
  },
});
