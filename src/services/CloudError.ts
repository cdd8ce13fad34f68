import type {CloudFailure} from '../types/services';

export class CloudError extends Error {
  readonly failure: CloudFailure;

  constructor(failure: CloudFailure) {
    super(`iCloud: ${failure}`);
    this.failure = failure;
  }
}
