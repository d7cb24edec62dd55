import { render, screen, waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { DatePicker } from './DatePicker';

const openDialog = jest.mocked(NativeModules.RNCDatePicker.open);

function buildPicker(onSelect = jest.fn()) {
  return (
    <DatePicker
      label="Ship date"
      value="2027-03-15"
      minimumDate="2027-03-12"
      locale="en-US"
      colorScheme="light"
      onSelect={onSelect}
      onDismiss={jest.fn()}
    />
  );
}

beforeEach(() => openDialog.mockReset());

test('a render does not reset the open dialog', () => {
  openDialog.mockReturnValue(new Promise(() => undefined));
  render(buildPicker());

  screen.rerender(buildPicker());

  expect(openDialog).toHaveBeenCalledTimes(1);
});

test('the chosen day is reported as a calendar date', async () => {
  const timestamp = new Date(2027, 2, 18, 23, 30).getTime();
  openDialog.mockResolvedValue({ action: 'dateSetAction', timestamp, utcOffset: 0 });
  const onSelect = jest.fn();

  render(buildPicker(onSelect));

  await waitFor(() => expect(onSelect).toHaveBeenCalledWith('2027-03-18'));
});
