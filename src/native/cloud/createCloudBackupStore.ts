import {recordCount} from '../../domain/recordCount';
import {CloudError} from '../../services/CloudError';
import type {BackupInfo, BackupStore, Services} from '../../types/services';
import type {CloudDocument, Spec} from '../NativeCloudDocuments';
import {backupName, parseBackupName} from './backupName';
import {cloudFailure} from './cloudFailure';
import {createInstallationId} from './installationId';

function throwCloudError({code = ''}: {code?: string}): never {
  throw new CloudError(cloudFailure(code));
}

function describeBackup(
  {name, uploaded, uploadError}: CloudDocument,
  installation: string,
): BackupInfo | null {
  const label = parseBackupName(name);
  return (
    label && {
      id: name,
      createdAt: label.createdAt,
      recordCount: label.recordCount,
      mine: label.installation === installation,
      uploaded,
      ...(uploadError && !uploaded ? {failure: cloudFailure(uploadError)} : {}),
    }
  );
}

export function createCloudBackupStore(
  cloud: Spec,
  {storage, newId}: Pick<Services, 'storage' | 'newId'>,
): BackupStore {
  const installationId = createInstallationId(storage, newId);

  return {
    isAvailable: () => cloud.isAvailable().catch(throwCloudError),

    async list() {
      const installation = await installationId();
      const documents = await cloud.listDocuments().catch(throwCloudError);
      return documents.flatMap(
        document => describeBackup(document, installation) ?? [],
      );
    },

    async upload(file) {
      const name = backupName({
        createdAt: file.exportedAt,
        recordCount: recordCount(file),
        installation: await installationId(),
      });
      await cloud
        .writeDocument(name, JSON.stringify(file))
        .catch(throwCloudError);
    },

    download: id => cloud.readDocument(id).catch(throwCloudError),

    remove: id => cloud.removeDocument(id).catch(throwCloudError),
  };
}
