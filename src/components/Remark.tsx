import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import type {Tone} from '../theme/palettes';
import {space} from '../theme/tokens';
import {Caption} from './AppText';
import Icon, {type IconName} from './Icon';

/** A short line behind a small icon. */
const Remark = ({
  icon,
  tone = 'muted',
  text,
}: {
  icon: IconName;
  tone?: Tone;
  text: string;
}) => (
  <View style={styles.remark}>
    <Icon name={icon} tone={tone} size={16} />
    <Caption tone={tone}>{text}</Caption>
  </View>
);

export const ReviewFlag = ({text}: {text: string}) => (
  <Remark icon="alert" tone="warning" text={text} />
);

/** Speaks a text when it appears or changes. iOS has no live regions. */
export function useAnnouncement(text: string | undefined) {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}

export const FieldError = ({text}: {text?: string}) => {
  useAnnouncement(text);
  return text ? (
    <View role="alert">
      <Remark icon="alert-circle" tone="danger" text={text} />
    </View>
  ) : null;
};

const styles = StyleSheet.create({
  remark: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
    maxWidth: '100%',
  },
});

export default Remark;
