import type {Ledger} from '../types/records';
import {daysIn} from './days';
import type {PayScope} from './payCheck';
import {atVenue} from './totals';

export const daysInScope = (ledger: Ledger, scope: PayScope) =>
  atVenue(daysIn(ledger, scope), scope.venue);
