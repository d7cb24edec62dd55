import { renderApp } from '@dev/testing/renderApp';
import { fillField, pressButtons } from '@dev/testing/userActions';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal } from 'react-native';

const QUESTION = 'Discard your changes?';

async function pressBackInEditedForm() {
  await renderApp();
  await pressButtons('Open settings', /Change password/);
  await fillField('Current password', 'dana-demo-1');
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await screen.findByText(QUESTION);
}

test('the back button leaves an edited form after Discard', async () => {
  await pressBackInEditedForm();

  await pressButtons('Discard');

  await waitFor(() => expect(screen.queryByLabelText('Current password')).toBeNull());
});

test('a second press of the back button closes the question and keeps the input', async () => {
  await pressBackInEditedForm();

  await act(async () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'));

  expect(screen.queryByText(QUESTION)).toBeNull();
  expect(screen.getByLabelText('Current password')).toHaveDisplayValue('dana-demo-1');
});
