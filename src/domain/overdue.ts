import type {Entry} from '../types/records';
import {isDown} from './activity';
import {msOf} from './time';

export const isDownOverdue = (entry: Entry, downMs: number, now: number) =>
  isDown(entry) && now - msOf(entry.start) > 2 * downMs;
