import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../theme/tokens';
import AppText, {Title} from './AppText';
import Icon, {type IconName} from './Icon';
import {layout} from './layout';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  line: string;
}

/** Its children are the actions that fill it. */
const EmptyState = ({
  icon,
  title,
  line,
  children,
}: PropsWithChildren<EmptyStateProps>) => (
  <View style={styles.empty}>
    <Icon name={icon} size={64} tone="outline" />
    <Title size="heading" style={layout.centred}>
      {title}
    </Title>
    <AppText tone="muted" style={layout.centred}>
      {line}
    </AppText>
    {children && <View style={styles.actions}>{children}</View>}
  </View>
);

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.close,
    padding: space.edge,
  },
  actions: {gap: space.close, marginTop: space.edge, maxWidth: '100%'},
});

export default EmptyState;
