import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  addNotificationResponseReceivedListener,
  scheduleNotificationAsync,
} from 'expo-notifications';
import { printAsync } from 'expo-print';
import { Modal, Platform } from 'react-native';

import { pressButton, renderApp, resetPhone } from '../support/phoneApp';

beforeEach(() => resetPhone());

function getDatePickerProps() {
  return Platform.OS === 'android'
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType('DateTimePicker').props;
}

test("a date from the system's picker schedules a quiet reminder a week ahead", async () => {
  renderApp('prepare/power-cut');
  await pressButton('Add own item');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Lamp oil');
  await pressButton('Choose in calendar');
  await act(async () => getDatePickerProps().onValueChange({}, new Date(2027, 2, 20)));
  await pressButton('Save');

  await waitFor(() => expect(scheduleNotificationAsync).toHaveBeenCalled());
  const [{ content, trigger }] = scheduleNotificationAsync.mock.lastCall;
  expect(content).toMatchObject({ sound: false, data: { path: '/prepare/power-cut' } });
  expect([trigger.channelId, trigger.date.toDateString()]).toEqual(['quiet', 'Sat Mar 13 2027']);
});

test("the plan goes to the system's print dialog", async () => {
  renderApp('prepare/plan');
  await pressButton('Print plan');
  expect(printAsync).toHaveBeenCalledWith({ html: expect.stringContaining('113 13') });
});

describe.each([
  ['an event', '/event/vma-1'],
  ['another guide', '/prepare/crisis'],
])('a notification tap that opens %s while a form is open', (_name, path) => {
  beforeEach(async () => {
    renderApp('prepare/power-cut');
    await pressButton('Add own item');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Lamp oil');
    const [handleResponse] = addNotificationResponseReceivedListener.mock.lastCall;
    await act(async () =>
      handleResponse({ notification: { request: { content: { data: { path } } } } }),
    );
  });

  test('is not covered by the form', () => {
    expect(
      screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible !== false),
    ).toHaveLength(0);
  });

  test('keeps the typed text', async () => {
    await pressButton('Back');
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Lamp oil');
  });
});
