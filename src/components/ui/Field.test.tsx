import { renderAsync } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { Field } from './Field';

test("a field's error is announced only on iOS, which has no live regions", async () => {
  await renderAsync(
    <Field label="Amount" error="Enter a number.">
      {null}
    </Field>,
  );

  expect(jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls).toEqual(
    Platform.select({ ios: [['Amount: Enter a number.', { queue: true }]], default: [] }),
  );
});
