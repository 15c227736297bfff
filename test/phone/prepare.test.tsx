import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory, File } from 'expo-file-system';
import { openURL } from 'expo-linking';
import { getPermissionsAsync, scheduleNotificationAsync } from 'expo-notifications';
import { printAsync } from 'expo-print';
import { sendSMSAsync } from 'expo-sms';
import { BackHandler, DeviceEventEmitter, Platform, Share } from 'react-native';

import { USER_DATA_KEY } from '@/services/storage/userData';

import { advanceTime, pressButton, renderApp, resetPhone } from '../support/phoneApp';

jest.mock('expo-sms', () => ({ sendSMSAsync: jest.fn(async () => ({ result: 'unknown' })) }));

const PREPARE_DATA = {
  plan: { meetingPlace: 'The oak', safetyPoint: 'The library', radioFrequency: '102.5' },
  contacts: [
    { id: 'contact-1', name: 'Mum', phoneNumber: '+46 070-174 06 05' },
    { id: 'contact-2', name: 'Grid company', phoneNumber: '08-465 004 00' },
    { id: 'contact-3', name: 'Sam', phoneNumber: '070-174 06 06' },
  ],
};

beforeEach(() => resetPhone());

async function renderAppWithPlan(path) {
  await AsyncStorage.mergeItem(USER_DATA_KEY, JSON.stringify({ prepare: PREPARE_DATA }));
  await renderApp(path);
}

async function readStoredText() {
  await advanceTime(0);
  return AsyncStorage.getItem(USER_DATA_KEY);
}

function getDatePickerProps() {
  return Platform.OS === 'android'
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType('DateTimePicker').props;
}

test("a date from the system's picker schedules quiet reminders and reviews", async () => {
  await renderApp('prepare/power-cut');
  await pressButton('Add own item');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Lamp oil');
  await pressButton('Choose in calendar');
  await act(async () => getDatePickerProps().onValueChange({}, new Date(2027, 2, 20)));
  await pressButton('Save');

  await waitFor(() => expect(scheduleNotificationAsync).toHaveBeenCalledTimes(6));
  const schedule = scheduleNotificationAsync.mock.calls.map(([{ content, trigger }]) => [
    trigger.date.toDateString(),
    trigger.channelId,
    content.sound,
    content.data.path.split('?')[0],
  ]);
  expect(schedule.slice(0, 3)).toEqual([
    ['Sat Mar 13 2027', 'quiet', false, '/prepare/power-cut'],
    ['Sat Mar 20 2027', 'quiet', false, '/prepare/power-cut'],
    ['Mon Mar 01 2027', 'quiet', false, '/prepare/review'],
  ]);
});

test('with notifications denied, the water check promises no reminder', async () => {
  getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  await renderApp('prepare/crisis');
  await pressButton(/^Drinking water/, 'checkbox');
  expect(await screen.findByText(/Varsko cannot remind you/)).toBeOnTheScreen();
  expect(screen.queryByText('Remind me')).toBeNull();
});

describe('the plan', () => {
  beforeEach(() => renderAppWithPlan('prepare/plan'));

  test("goes to the system's print dialog", async () => {
    await pressButton('Print plan');
    expect(printAsync).toHaveBeenCalledWith({ html: expect.stringMatching(/The oak.*113 13/s) });
  });

  test("goes to the system's share sheet as text", async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    await pressButton('Send as text');
    expect(share).toHaveBeenCalledWith({
      message: expect.stringContaining('Meeting place: The oak'),
    });
  });
});

test.each(['power-cut', 'vma', 'evacuation'])('the %s card shows the plan', async (cardId) => {
  await renderAppWithPlan(`prepare/now/${cardId}`);
  for (const text of ['102.5 MHz', 'The library', 'The oak', 'Mum']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

describe('from a card', () => {
  beforeEach(() => renderAppWithPlan('prepare/now/vma'));

  async function openOkMessage() {
    await pressButton('I’m OK');
    for (const name of [/^Mum/, /^Sam/]) await pressButton(name, 'checkbox');
    await pressButton('Open text message');
    await advanceTime(0);
  }

  test('a stored contact is dialled without its trunk prefix', async () => {
    await pressButton(/^Mum/);
    expect(openURL).toHaveBeenCalledWith('tel:+46701740605');
  });

  test('"I’m OK" opens a text message to the chosen contacts', async () => {
    await openOkMessage();
    expect(sendSMSAsync).toHaveBeenCalledWith(
      ['+46701740605', '0701740606'],
      'I’m OK. I will be in touch when I can.',
    );
  });

  test('"I’m OK" says so when the device cannot send it', async () => {
    sendSMSAsync.mockRejectedValueOnce(new Error('No messaging application available'));
    await openOkMessage();
    expect(screen.getByText(/could not be opened/)).toBeOnTheScreen();
  });
});

describe('the file pickers', () => {
  async function openFile(text) {
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({
      canceled: false,
      result: { size: text.length, text: async () => text },
    });
    await pressButton(/^Open a copy/);
  }

  test('a copy is written to the chosen directory', async () => {
    const write = jest.fn();
    const createFile = jest.fn(() => ({ write }));
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue({ createFile });
    await renderAppWithPlan('prepare/copy');
    await pressButton(/^Save a copy/);
    await screen.findByText(/^Saved as varsko-2027-01-12/);

    expect(createFile).toHaveBeenCalledWith(expect.stringMatching(/\.json$/), 'application/json');
    expect(JSON.parse(write.mock.lastCall[0]).prepare).toMatchObject(PREPARE_DATA);
  });

  test('closing the directory picker is neither a save nor a failure', async () => {
    const code = Platform.select({
      ios: 'ERR_FILE_PICKING_CANCELLED',
      android: 'ERR_PICKER_CANCELLED',
    });
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue({ code });
    await renderApp('prepare/copy');
    await pressButton(/^Save a copy/);
    await advanceTime(500);
    expect(screen.queryByText(/Saved as|did not work/)).toBeNull();
  });

  test('a file that is not ours is refused with the cause', async () => {
    await renderApp('prepare/copy');
    await openFile('Milk, bread');
    expect(await screen.findByText(/not a copy from Varsko/)).toBeOnTheScreen();
  });

  test('a picked copy is stored, until the merge is undone', async () => {
    await renderApp('prepare/copy');
    await openFile(
      JSON.stringify({
        format: 'varsko-copy',
        version: 2,
        settings: {},
        places: {},
        prepare: PREPARE_DATA,
      }),
    );
    await pressButton('Merge');
    expect(await readStoredText()).toContain('The oak');
    await pressButton('Undo');
    expect(await readStoredText()).not.toContain('The oak');
  });
});

if (Platform.OS === 'android') {
  test("the system's Back returns to the previous onboarding step", async () => {
    await resetPhone({}, { isOnboarded: false, homeMunicipality: null });
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    await renderApp();
    await pressButton('Get started');
    await pressButton('Skip');
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.getByText('Warnings where you are')).toBeOnTheScreen();
    expect(exitApp).not.toHaveBeenCalled();
  });
}
