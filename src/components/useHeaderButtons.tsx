import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Navigation} from '../types/routes';
import {IconButton} from './Button';
import type {IconName} from './Icon';

interface HeaderButton {
  icon: IconName;
  label: string;
  disabled?: boolean;
  onPress(): void;
}

const headerRightOf = (latest: {current: HeaderButton[]}) => () => (
  <View style={styles.buttons}>
    {latest.current.map((button, index) => (
      <IconButton
        key={button.icon}
        {...button}
        onPress={() => latest.current[index]?.onPress()}
      />
    ))}
  </View>
);

/** Setting options redraws the whole stack, so that is done only when the buttons look different. */
export function useHeaderButtons(buttons: HeaderButton[]) {
  const navigation = useNavigation<Navigation>();
  const latest = useRef(buttons);
  const look = JSON.stringify(buttons);
  useLayoutEffect(() => {
    latest.current = buttons;
  });
  useLayoutEffect(
    () => navigation.setOptions({headerRight: headerRightOf(latest)}),
    [navigation, look],
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row'},
});
