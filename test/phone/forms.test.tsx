import { act, fireEvent, screen } from '@testing-library/react-native';
import { addNotificationResponseReceivedListener } from 'expo-notifications';
import { Linking, Modal } from 'react-native';

import { pressButton, renderApp, resetPhone } from '../support/phoneApp';

beforeEach(() => resetPhone());

async function openFormWithText() {
  await renderApp('prepare/power-cut');
  await pressButton('Add own item');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Lamp oil');
}

describe.each([
  ['an event', '/event/vma-1'],
  ['another guide', '/prepare/crisis'],
])('a notification tap that opens %s while a form is open', (_name, path) => {
  beforeEach(async () => {
    await openFormWithText();
    const [handleResponse] = addNotificationResponseReceivedListener.mock.lastCall;
    await act(async () =>
      handleResponse({ notification: { request: { content: { data: { path } } } } }),
    );
  });

  test('is not covered by the form', () => {
    expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(false);
  });

  test('keeps the typed text', async () => {
    await pressButton('Back');
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Lamp oil');
  });
});

describe('a link to a tab while a form is open', () => {
  beforeEach(async () => {
    await openFormWithText();
    const [, handleUrl] = Linking.addEventListener.mock.lastCall;
    await act(async () => handleUrl({ url: 'varsko://feed' }));
  });

  test('keeps the typed text when the user continues editing', async () => {
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lamp oil');
  });

  test('is followed when the user discards the text', async () => {
    await pressButton('Discard');
    expect(await screen.findByLabelText('Search events')).toBeOnTheScreen();
  });
});

test('saving a labelled place returns to the list without a discard question', async () => {
  await renderApp('settings/places');
  await pressButton('Follow a place');
  fireEvent.press(await screen.findByText('Ale'));
  fireEvent.changeText(screen.getByLabelText(/Your name for it/), 'Mum');
  await pressButton('Save');
  expect(await screen.findByRole('button', { name: /Mum/ })).toBeOnTheScreen();
});
