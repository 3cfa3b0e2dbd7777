import {useWindowDimensions} from 'react-native';

const MIN_SCALED_WIDTH = 290;

/** True when the window is too narrow, at its `fontScale`, for side-by-side layouts. */
export const useIsCramped = (): boolean => {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
};
