import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {memo} from 'react';
import type {Tone} from '../theme/palettes';
import {useTheme} from '../theme/ThemeContext';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** Hidden from screen readers: the words beside it carry the meaning. */
const Icon = ({name, tone = 'muted', size = 24}: IconProps) => (
  <MaterialDesignIcons
    aria-hidden
    name={name}
    size={size}
    color={useTheme().colors[tone]}
  />
);

export default memo(Icon);
