import type {PropsWithChildren} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {space} from '../theme/tokens';
import AppText, {Title} from './AppText';
import {AlertDialogBackdrop, AlertDialogContent} from './gluestack';
import Layer from './Layer';

interface DialogProps {
  title: string;
  message?: string;
  onClose(): void;
}

const Dialog = ({
  title,
  message,
  onClose,
  children,
}: PropsWithChildren<DialogProps>) => (
  <Layer onClose={onClose}>
    <AlertDialogBackdrop accessible={false} tabIndex={-1} />
    <AlertDialogContent aria-label={title}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}>
        <Title size="heading">{title}</Title>
        {!!message && <AppText tone="muted">{message}</AppText>}
        {children}
      </ScrollView>
    </AlertDialogContent>
  </Layer>
);

const styles = StyleSheet.create({
  content: {padding: space.wide, gap: space.apart},
});

export default Dialog;
