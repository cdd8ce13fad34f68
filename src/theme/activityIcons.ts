import type {ActivityType} from '../types/records';

/** Each type's colour is the palette entry of the same name. */
export const activityIcons = {
  table: 'cards-playing',
  still: 'repeat',
  mix: 'shuffle-variant',
  break: 'coffee',
} as const satisfies Record<ActivityType, string>;
