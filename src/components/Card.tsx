import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {SOFT_SHADOW} from '../theme/tokens';
import {ThemedCard} from './gluestack';

const Card = ({children}: PropsWithChildren) => (
  <ThemedCard style={styles.raised}>{children}</ThemedCard>
);

const styles = StyleSheet.create({
  raised: {boxShadow: SOFT_SHADOW},
});

export default Card;
