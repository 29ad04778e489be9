import { useWindowDimensions } from 'react-native';

import { TABLET_MIN_WIDTH } from '../theme/metrics';

/** Below this height, in points at the user's font scale, fixed headers leave too little room. */
const MIN_REGULAR_HEIGHT = 560;
const MIN_REGULAR_WIDTH = 375;

export function useScreenSize(): { isNarrow: boolean; isWide: boolean; isShort: boolean } {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width < MIN_REGULAR_WIDTH,
    isWide: width >= TABLET_MIN_WIDTH,
    isShort: height / fontScale < MIN_REGULAR_HEIGHT,
  };
}
