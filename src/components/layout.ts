import {StyleSheet} from 'react-native';
import {space} from '../theme/tokens';

export const layout = StyleSheet.create({
  fill: {flex: 1},
  shrink: {flexShrink: 1},
  row: {flexDirection: 'row', alignItems: 'center', gap: space.close},
  /** Wraps, so that large text pushes a neighbour down and cuts nothing off. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.close,
  },
  wrap: {flexDirection: 'row', flexWrap: 'wrap', gap: space.close},
  pair: {flexDirection: 'row', gap: space.close},
  stack: {gap: space.close},
  /** A row of plain buttons brings its own air. */
  tucked: {marginVertical: -space.close},
  centred: {textAlign: 'center'},
});
