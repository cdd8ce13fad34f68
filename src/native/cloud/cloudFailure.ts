import type {CloudFailure} from '../../types/services';

/** By `domain:number`, or by domain alone where all its errors mean the same. */
const FAILURES = new Map<string, CloudFailure>([
  ['signedOut', 'signedOut'],
  ['NSFileProviderErrorDomain:-1000', 'signedOut'],
  ['NSCocoaErrorDomain:4354', 'full'],
  ['NSFileProviderErrorDomain:-1003', 'full'],
  // The file is in iCloud, and could not be brought to the phone.
  ['NSCocoaErrorDomain:4353', 'unreachable'],
  ['NSCocoaErrorDomain:4355', 'unreachable'],
  ['NSFileProviderErrorDomain:-1004', 'unreachable'],
  ['NSURLErrorDomain', 'unreachable'],
]);

/** What an error code from the native module means to the dealer. */
export const cloudFailure = (code: string): CloudFailure =>
  code
    .split(' ')
    .map(cause => FAILURES.get(cause) ?? FAILURES.get(cause.replace(/:.*/, '')))
    .find(Boolean) ?? 'refused';
