import { useWindowDimensions } from 'react-native';

import { classifyWindow } from './classifyWindow';

/** Returns the window's size in points and the flags of `classifyWindow`. */
export default function useLayout() {
  const { width, height } = useWindowDimensions();
  return { width, height, ...classifyWindow(width, height) };
}
