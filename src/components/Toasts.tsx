import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';
import {radii, SOFT_SHADOW, touch} from '../theme/tokens';
import Banner from './Banner';
import {useAnnouncement} from './Remark';
import {useReducedMotion} from './useReducedMotion';

const LOOKS = {
  success: {icon: 'check-circle', tone: 'primary'},
  info: {icon: 'information', tone: 'primary'},
  error: {icon: 'alert-circle', tone: 'danger'},
} as const;

const AT_ONCE = {type: 'timing', duration: 0} as const;

type Kind = keyof typeof LOOKS;

export const showToast = (kind: Kind, text1: string) =>
  Toast.show({
    type: 'message',
    text1,
    props: {kind},
    visibilityTime: kind === 'error' ? 7000 : 3500,
  });

export const hideToast = () => Toast.hide();

const Message = ({
  text1 = '',
  props,
  isVisible,
}: ToastConfigParams<{kind: Kind}>) => {
  useAnnouncement(isVisible ? text1 : undefined);
  return isVisible ? (
    <View style={styles.toast}>
      <Banner {...LOOKS[props.kind]} text={text1} />
    </View>
  ) : null;
};

const config = {
  message: (params: ToastConfigParams<{kind: Kind}>) => <Message {...params} />,
};

/** Under the header, and untouchable, so that a toast never takes a tap. */
const Toasts = () => (
  <View style={[StyleSheet.absoluteFill, styles.untouchable]}>
    <Toast
      type="message"
      config={config}
      animationConfig={useReducedMotion() ? AT_ONCE : undefined}
      topOffset={useSafeAreaInsets().top + touch.live + 12}
    />
  </View>
);

const styles = StyleSheet.create({
  untouchable: {pointerEvents: 'none'},
  toast: {width: '92%', borderRadius: radii.control, boxShadow: SOFT_SHADOW},
});

export default Toasts;
