import { readdirSync } from 'node:fs';

import { FORMAT_VERSION } from '@/redux/migrations';
import { updateSettings } from '@/redux/slices/settingsSlice';
import { createUserData, USER_DATA_KEY } from '@/services/storage/userData';

import formatOne from '../../fixtures/userData.v1.json';
import currentFormat from '../../fixtures/userData.v2.json';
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

test.each([formatOne, currentFormat])(
  'format $version is not reported as damaged',
  async (document) => {
    expect((await openUserData(createStorageWith(document))).problem.get()).toBeNull();
  },
);

test('crisis news notifications are on for format 1', async () => {
  const { store } = await openUserData(createStorageWith(formatOne));
  expect(store.getState().settings.notifyNews).toBe(true);
});

test('a change is written at once, and everything else with it', async () => {
  const storage = createStorageWith(currentFormat);
  await changeTheme(await openUserData(storage));
  expect(readDocument(storage)).toEqual({
    ...currentFormat,
    settings: { ...currentFormat.settings, theme: 'light' },
  });
});

test('one damaged field falls back alone', async () => {
  const storage = createStorageWith({
    ...currentFormat,
    settings: { ...currentFormat.settings, notifyVma: 'nej' },
  });
  const { store } = await openUserData(storage);
  expect(store.getState().settings).toEqual({ ...currentFormat.settings, notifyVma: true });
});

test('data from a newer version is shown but not overwritten', async () => {
  const newerDocument = { ...currentFormat, version: FORMAT_VERSION + 1, laterFeature: [1] };
  const storage = createStorageWith(newerDocument);
  const userData = await openUserData(storage);
  await changeTheme(userData);

  expect(userData.store.getState().settings.homeMunicipality).toBe('0980');
  expect([userData.problem.get(), readDocument(storage)]).toEqual(['newerVersion', newerDocument]);
});

test('data that could not be read is not overwritten', async () => {
  const storage = createStorageWith(currentFormat);
  storage.getItem = () => Promise.reject(new Error('database is locked'));
  const userData = await openUserData(storage);
  await changeTheme(userData);
  expect([userData.problem.get(), readDocument(storage)]).toEqual(['readFailed', currentFormat]);
});

test('a retried read replaces the defaults with the stored data', async () => {
  const storage = createStorageWith(currentFormat);
  const getItem = jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('database is locked'));
  const userData = await openUserData(storage);
  getItem.mockRestore();
  await userData.retryRead();
  await waitForPendingTasks();

  expect(userData.store.getState().settings).toEqual(currentFormat.settings);
  expect([userData.problem.get(), readDocument(storage)]).toEqual([null, currentFormat]);
});

describe('damaged data', () => {
  const { prepare, ...otherSlices } = currentFormat;
  const withPrepare = (changes) =>
    JSON.stringify({ ...currentFormat, prepare: { ...prepare, ...changes } });
  const TRUNCATED_TEXT = JSON.stringify(currentFormat).slice(0, 400);
  const getStoredTexts = (storage) => [...storage.values.values()];

  async function openDamagedText(text, storage = createMemoryStorage()) {
    storage.values.set(USER_DATA_KEY, text);
    const userData = await openUserData(storage);
    await changeTheme(userData);
    return { storage, userData };
  }

  describe.each([
    ['truncated text', TRUNCATED_TEXT],
    ['a JSON array', '[1]'],
    ['ownItems as an object', withPrepare({ ownItems: { ...prepare.ownItems } })],
    ['a misspelt key', JSON.stringify({ ...otherSlices, prepaer: prepare })],
    ['a contact that is a string', withPrepare({ contacts: ['Mormor'] })],
    ['a note that is a number', withPrepare({ plan: { notes: 4711 } })],
    ['format 1 with a list of ticks', JSON.stringify({ version: 1, prepare: { ticks: [1] } })],
    ['format 1 with a null tick', JSON.stringify({ version: 1, prepare: { ticks: { a: null } } })],
    ['format 1 with text for a slice', JSON.stringify({ version: 1, prepare: 'x' })],
    ['a version that is no number', JSON.stringify({ ...currentFormat, version: 'two' })],
  ])('%s', (_name, text) => {
    test('is kept under another key', async () => {
      expect(getStoredTexts((await openDamagedText(text)).storage)).toContain(text);
    });

    test('is still reported at the next launch', async () => {
      const { storage } = await openDamagedText(text);
      expect((await openUserData(storage)).problem.get()).toBe('damaged');
    });
  });

  test('is no longer reported once the user has dismissed the notice', async () => {
    const { storage, userData } = await openDamagedText(TRUNCATED_TEXT);
    await userData.dismissDamageNotice();
    expect((await openUserData(storage)).problem.get()).toBeNull();
  });

  test('a second time keeps the first copy too', async () => {
    const { storage } = await openDamagedText(TRUNCATED_TEXT);
    await openDamagedText('{"ver', storage);
    expect(getStoredTexts(storage)).toEqual(expect.arrayContaining([TRUNCATED_TEXT, '{"ver']));
  });

  test('is not overwritten while its copy cannot be written', async () => {
    const storage = createMemoryStorage();
    const { setItem } = storage;
    storage.setItem = (key, value) =>
      key === USER_DATA_KEY ? setItem(key, value) : Promise.reject(new Error('disk is full'));
    await openDamagedText(TRUNCATED_TEXT, storage);
    expect(storage.values.get(USER_DATA_KEY)).toBe(TRUNCATED_TEXT);
  });

  test('leaves no copy after the data is cleared', async () => {
    const { storage } = await openDamagedText(TRUNCATED_TEXT);
    const { userData } = await openDamagedText('{"ver', storage);
    await userData.clearUserData();
    await waitForPendingTasks();
    expect([...storage.values.keys()]).toEqual([USER_DATA_KEY]);
  });
});

test('a write to full storage is reported, and a retry saves the change', async () => {
  const storage = createStorageWith(currentFormat);
  const userData = await openUserData(storage);
  storage.isFull = true;
  await changeTheme(userData);
  expect(userData.problem.get()).toBe('writeFailed');

  storage.isFull = false;
  await userData.retryWrite();
  expect([userData.problem.get(), readDocument(storage).settings.theme]).toEqual([null, 'light']);
});
