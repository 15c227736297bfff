import { readdirSync } from 'node:fs';

import { FORMAT_VERSION } from '@/redux/migrations';
import { updateSettings } from '@/redux/slices/settingsSlice';
import { createUserData } from '@/redux/store';
import { USER_DATA_KEY } from '@/redux/userDataStorage';

import formatOne from '../../fixtures/userData.v1.json';
import { createMemoryStorage } from '../../support/memoryStorage';
import { waitForPendingTasks } from '../../support/testApp';

const createStorageWith = (document) =>
  createMemoryStorage({ [USER_DATA_KEY]: JSON.stringify(document) });
const readDocument = (storage) => JSON.parse(storage.values.get(USER_DATA_KEY));

async function openUserData(storage) {
  const userData = createUserData(storage);
  await userData.whenLoaded;
  return userData;
}

async function changeTheme(userData) {
  userData.store.dispatch(updateSettings({ theme: 'light' }));
  await waitForPendingTasks();
}

test('every format version has a fixture', () => {
  expect(readdirSync('test/fixtures').filter((name) => name.startsWith('userData.v'))).toHaveLength(
    FORMAT_VERSION,
  );
});

test('format 1 opens whole', async () => {
  const { store } = await openUserData(createStorageWith(formatOne));
  expect({ version: 1, ...store.getState() }).toMatchObject(formatOne);
});

test('a change is written at once, and everything else with it', async () => {
  const storage = createStorageWith(formatOne);
  await changeTheme(await openUserData(storage));
  expect(readDocument(storage)).toEqual({
    ...formatOne,
    settings: { ...formatOne.settings, theme: 'light' },
  });
});

test('one damaged field falls back alone', async () => {
  const storage = createStorageWith({
    ...formatOne,
    settings: { ...formatOne.settings, notifyVma: 'nej' },
  });
  const { store } = await openUserData(storage);
  expect(store.getState().settings).toEqual({ ...formatOne.settings, notifyVma: true });
});

test('data from a newer version is shown but not overwritten', async () => {
  const newerDocument = { ...formatOne, version: FORMAT_VERSION + 1, laterFeature: [1] };
  const storage = createStorageWith(newerDocument);
  const userData = await openUserData(storage);
  await changeTheme(userData);

  expect(userData.store.getState().settings.homeMunicipality).toBe('0980');
  expect([userData.problem.get(), readDocument(storage)]).toEqual(['newerVersion', newerDocument]);
});

test('data that could not be read is not overwritten', async () => {
  const storage = createStorageWith(formatOne);
  storage.getItem = () => Promise.reject(new Error('database is locked'));
  const userData = await openUserData(storage);
  await changeTheme(userData);
  expect([userData.problem.get(), readDocument(storage)]).toEqual(['readFailed', formatOne]);
});

test('unparsable data is reported and kept under another key', async () => {
  const storage = createMemoryStorage({ [USER_DATA_KEY]: '{"version":1,"sett' });
  const userData = await openUserData(storage);
  await changeTheme(userData);

  expect(userData.problem.get()).toBe('damaged');
  expect([...storage.values.values()]).toContain('{"version":1,"sett');
});

test('a write to full storage is reported, and a retry saves the change', async () => {
  const storage = createStorageWith(formatOne);
  const userData = await openUserData(storage);
  storage.isFull = true;
  await changeTheme(userData);
  expect(userData.problem.get()).toBe('writeFailed');

  storage.isFull = false;
  await userData.retryWrite();
  expect([userData.problem.get(), readDocument(storage).settings.theme]).toEqual([null, 'light']);
});
