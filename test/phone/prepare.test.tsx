import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { scheduleNotificationAsync } from 'expo-notifications';
import { printAsync } from 'expo-print';
import { Platform } from 'react-native';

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
