import { useWindowDimensions } from 'react-native';

import { sizes } from '@/constants/theme';

/** True on a phone in landscape. */
export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height < sizes.regularHeight;
}

/** A phone in landscape is as wide as a tablet, but has no room for two panes' headers and bars. */
export function useIsTablet(): boolean {
  const isCompactHeight = useIsCompactHeight();
  return useWindowDimensions().width >= sizes.tabletWidth && !isCompactHeight;
}
