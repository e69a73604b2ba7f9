import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WIDTH = 350;

/** True on a small phone or with large text, where parts that sit side by side must stack. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDE_WIDTH;
}
