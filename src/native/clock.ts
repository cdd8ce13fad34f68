import type {Clock} from '../types/services';

declare const performance: {now(): number};

/** Hermes remembers the zone's offset for the last 32 spans of time it saw. */
const YEARS_TO_FLUSH_ZONE_CACHE = 40;

export const clock: Clock = {
  now: () => Date.now(),
  monotonic: () => performance.now(),
  refreshZone() {
    for (let year = 0; year < YEARS_TO_FLUSH_ZONE_CACHE; year++) {
      new Date(Date.UTC(1975 + year, 0)).getTimezoneOffset();
    }
  },
};
