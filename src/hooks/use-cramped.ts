import { useWindowDimensions } from 'react-native';

const LEAST_WIDTH = 280;

/** Whether the system's text is so large for this screen that things side by side should stack. */
export function useCramped() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < LEAST_WIDTH;
}
