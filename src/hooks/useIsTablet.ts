import { useWindowDimensions } from 'react-native';

import { sizes } from '@/constants/theme';

export function useIsTablet(): boolean {
  return useWindowDimensions().width >= sizes.tabletWidth;
}
