import {runInThisContext} from 'node:vm';

// Jest gives each suite a copy of `process`, whose zone `Date` does not follow.
const {env} = runInThisContext('process');

export const TEST_ZONE = process.env.TZ;

/** Each zone's changes of 2026: the first wall time skipped or repeated, and for how long. */
export const CLOCK_CHANGES = {
  'America/Los_Angeles': {
    forward: '03-08 02:00',
    back: '11-01 01:00',
    minutes: 60,
  },
  'Europe/London': {forward: '03-29 01:00', back: '10-25 01:00', minutes: 60},
  'Asia/Kolkata': {forward: '03-08 02:00', back: '11-01 01:00', minutes: 0},
  'Australia/Lord_Howe': {
    forward: '10-04 02:00',
    back: '04-05 01:30',
    minutes: 30,
  },
};

/** Changes the phone's zone. A suite that does so needs `afterEach(travelHome)`. */
export function travelTo(zone) {
  env.TZ = zone;
}

export const travelHome = () => travelTo(TEST_ZONE);
