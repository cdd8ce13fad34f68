import {createContext, useContext} from 'react';
import type {ThemeName} from '../types/settings';
import {themes} from './palettes';

export const ThemeContext = createContext<ThemeName>('standard');

export const useTheme = () => themes[useContext(ThemeContext)];
