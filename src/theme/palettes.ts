import type {ThemeName} from '../types/settings';

const standard = {
  page: '#f5f5f5',
  card: '#ffffff',
  line: '#e0e0e0',
  outline: '#8a8a8a',
  scrim: 'rgba(0, 0, 0, 0.5)',
  text: '#333333',
  muted: '#666666',
  /** Too pale for text: for rings, bars and tracks. */
  accent: '#2196F3',
  switchOn: '#4CAF50',
  thumb: '#ffffff',
  primary: '#1565C0',
  success: '#2E7D32',
  danger: '#C62828',
  warning: '#8a4b00',
  onFill: '#ffffff',
  primaryWash: '#e3f2fd',
  warningWash: '#fff3e0',
  dangerWash: '#ffebee',
  figure: '#333333',
  table: '#1565C0',
  still: '#00766c',
  mix: '#7B1FA2',
  break: '#a85000',
};

type Palette = typeof standard;
export type Tone = keyof Palette;

const tournament: Palette = {
  page: '#08251a',
  card: '#103a2a',
  line: '#25553f',
  outline: '#6f9582',
  scrim: 'rgba(0, 0, 0, 0.65)',
  text: '#f6f0dc',
  muted: '#b4c7b8',
  accent: '#e7bd4b',
  switchOn: '#c79a25',
  thumb: '#f6f0dc',
  primary: '#e7bd4b',
  success: '#86dfa0',
  danger: '#ff9d90',
  warning: '#ffd27a',
  onFill: '#08251a',
  primaryWash: '#1b4633',
  warningWash: '#3f3412',
  dangerWash: '#48201b',
  figure: '#e7bd4b',
  table: '#8cc8ff',
  still: '#6fe0cd',
  mix: '#dcaeff',
  break: '#ffb071',
};

export const themes = {
  standard: {name: 'standard', scheme: 'light', colors: standard},
  tournament: {name: 'tournament', scheme: 'dark', colors: tournament},
} as const satisfies Record<ThemeName, object>;
