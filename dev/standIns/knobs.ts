export const CLOUD_STATES = [
  'available',
  'signed out',
  'offline',
  'slow',
  'full',
  'refusing',
] as const;

interface Knobs {
  clockShift: number;
  hasCloud: boolean;
  cloud: (typeof CLOUD_STATES)[number];
  installation: number;
}

const KEY = 'downbook-preview';

/** What the panel sets. It outlives a reload. */
export const knobs: Knobs = {
  clockShift: 0,
  hasCloud: true,
  cloud: 'available',
  installation: 1,
  ...JSON.parse(localStorage.getItem(KEY) ?? '{}'),
};

export function turnKnobs(patch: Partial<Knobs>) {
  localStorage.setItem(KEY, JSON.stringify(Object.assign(knobs, patch)));
}
