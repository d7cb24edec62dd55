import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useIsTablet } from './useIsTablet';

test.each([
  ['a phone in landscape', 932, 430, false],
  ['a small tablet in landscape', 960, 600, true],
  ['a tablet in portrait', 768, 1024, true],
])('%s of %i by %i has the tablet layout: %s', (_device, width, height, expected) => {
  Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });

  expect(renderHook(useIsTablet).result.current).toBe(expected);
});
