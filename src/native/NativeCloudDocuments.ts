import {TurboModuleRegistry, type TurboModule} from 'react-native';

export type CloudDocument = {
  name: string;
  uploaded: boolean;
  /** Why the upload has failed, in the form of a rejection's `code`. */
  uploadError?: string;
};

/**
 * The app's folder in iCloud Drive. A rejection's `code` is `signedOut`, or the
 * system's error and its causes: `NSCocoaErrorDomain:256 NSURLErrorDomain:-1009`.
 */
export interface Spec extends TurboModule {
  isAvailable(): Promise<boolean>;
  listDocuments(): Promise<CloudDocument[]>;
  writeDocument(name: string, text: string): Promise<void>;
  readDocument(name: string): Promise<string>;
  removeDocument(name: string): Promise<void>;
}

export default TurboModuleRegistry.get<Spec>('CloudDocuments');
