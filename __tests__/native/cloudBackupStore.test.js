import {randomUUID} from 'node:crypto';
import {createCloudBackupStore} from '../../src/native/cloud/createCloudBackupStore';
import {CloudError} from '../../src/services/CloudError';
import {createCloudDocuments} from '../../test/native/cloudDocuments';
import sample from '../../test/samples/two-days.json';

const file = {...sample, exportedAt: '2026-06-12T22:30:05.120-07:00'};
const records = sample.shifts.length + sample.entries.length;

function install(cloud = createCloudDocuments()) {
  const values = {};
  const storage = {
    getItem: async key => values[key] ?? null,
    setMany: async entries => Object.assign(values, entries),
  };
  const launch = faults =>
    createCloudBackupStore(cloud, {
      storage: {...storage, ...faults},
      newId: randomUUID,
    });
  return {cloud, values, launch, store: launch()};
}

const failing = () => Promise.reject(new Error('disk I/O error'));

describe('a backup', () => {
  test('is named by its time, record count and installation', async () => {
    const {store, cloud, values} = install();

    await store.upload(file);

    expect([...cloud.documents.keys()]).toEqual([
      `Downbook_2026-06-13T053005.120Z_${records}-records_${values.installation}.json`,
    ]);
  });

  test('is uploaded only once iCloud says so', async () => {
    const {store, cloud} = install();
    await store.upload(file);
    const backup = {
      id: expect.any(String),
      createdAt: '2026-06-13T05:30:05.120Z',
      recordCount: records,
      mine: true,
    };

    expect(await store.list()).toStrictEqual([{...backup, uploaded: false}]);
    cloud.finishUploads({uploaded: true});
    expect(await store.list()).toStrictEqual([{...backup, uploaded: true}]);
  });

  test('is one file, however often it is retried', async () => {
    const {store, launch, cloud} = install();

    await Promise.all([store.upload(file), store.upload(file)]);
    await launch().upload(file);

    expect(cloud.documents.size).toBe(1);
  });

  test('can be downloaded after a reinstall, as another installation’s', async () => {
    const {store, cloud} = install();
    await store.upload(file);
    const reinstalled = install(cloud).store;

    const [backup] = await reinstalled.list();

    expect(backup.mine).toBe(false);
    expect(JSON.parse(await reinstalled.download(backup.id))).toEqual(file);
  });

  test('can be removed', async () => {
    const {store} = install();
    await store.upload(file);
    const [{id}] = await store.list();

    await store.remove(id);

    expect(await store.list()).toEqual([]);
    await expect(store.download(id)).rejects.toThrow(CloudError);
  });
});

test.each([
  'taxes.json',
  'Downbook_2026-06-13T053005.120Z_40-records_abc 2.json',
  'Downbook_2026-13-45T053005.120Z_40-records_abc.json',
])('%s is not a backup', async name => {
  const {store, cloud} = install();
  await cloud.writeDocument(name, '{}');

  expect(await store.list()).toEqual([]);
});

describe.each([
  ['signedOut', 'signedOut'],
  ['NSCocoaErrorDomain:4354', 'full'],
  ['NSCocoaErrorDomain:4355', 'unreachable'],
  ['NSCocoaErrorDomain:512 NSFileProviderErrorDomain:-1003', 'full'],
  ['NSCocoaErrorDomain:256 NSURLErrorDomain:-1009', 'unreachable'],
  ['NSCocoaErrorDomain:513', 'refused'],
])('the error %s means %s', (code, failure) => {
  test('when a call rejects', async () => {
    const {store, cloud} = install();
    cloud.errorCode = code;

    const outcomes = await Promise.allSettled([
      store.list(),
      store.upload(file),
      store.download('any'),
      store.remove('any'),
    ]);

    for (const {reason} of outcomes) {
      expect(reason).toBeInstanceOf(CloudError);
      expect(reason.failure).toBe(failure);
    }
    expect(await store.isAvailable()).toBe(failure !== 'signedOut');
  });

  test('when it comes after the write, until the upload succeeds', async () => {
    const {store, cloud} = install();
    await store.upload(file);

    cloud.finishUploads({uploadError: code});
    expect(await store.list()).toMatchObject([{uploaded: false, failure}]);

    cloud.finishUploads({uploaded: true});
    expect((await store.list())[0]).not.toHaveProperty('failure');
  });
});

test('a call that hangs holds up no later one', async () => {
  const {store, cloud} = install();
  const settled = jest.fn();
  cloud.hangs = true;
  store.upload(file).finally(settled);
  await new Promise(resolve => setTimeout(resolve));
  cloud.hangs = false;

  await store.upload(file);

  expect(await store.list()).toHaveLength(1);
  expect(settled).not.toHaveBeenCalled();
});

describe('when storage fails', () => {
  test('a failed read leaves the stored installation id alone', async () => {
    const {store, launch, values} = install();
    await store.upload(file);
    const {installation} = values;

    await launch({getItem: failing}).upload({
      ...file,
      exportedAt: '2026-06-14T06:00:00Z',
    });

    expect(values).toEqual({installation});
    expect(await launch().list()).toMatchObject([{mine: true}, {mine: false}]);
  });

  test.each(['getItem', 'setMany'])(
    'a backup is made and recognised without %s',
    async call => {
      const store = install().launch({[call]: failing});

      await store.upload(file);

      expect(await store.list()).toMatchObject([{mine: true}]);
    },
  );
});
