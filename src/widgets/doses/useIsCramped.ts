import {useWindowDimensions} from 'react-native';

const ROOM_FOR_COLUMNS = 290;

/** Whether the text is too large for a dose's parts to sit side by side. */
export const useIsCramped = (): boolean => {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < ROOM_FOR_COLUMNS;
};
