import { render, screen } from '@testing-library/react-native';

import '@/locales';

import { TextField } from './TextField';

test.each([
  [undefined, 'Done'],
  ['next', 'Next'],
] as const)('a number pad with returnKeyType %s has the button %s', (returnKeyType, label) => {
  render(<TextField label="Amount" inputMode="decimal" returnKeyType={returnKeyType} />);

  expect(screen.getByLabelText('Amount')).toHaveProp('inputAccessoryViewButtonLabel', label);
});
