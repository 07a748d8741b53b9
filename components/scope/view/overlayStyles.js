import { StyleSheet } from 'react-native';

/** A hidden element is also moved this far out of the clipped view, so that it takes no touch. */
export const HIDDEN_OFFSET_PT = 10000;

export const overlayStyles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});

/** Returns the style that centres a box in a view of `viewSize`. Transforms then position it. */
export function centerInView(viewSize, width, height) {
  const left = (viewSize - width) / 2;
  return { position: 'absolute', left, top: (viewSize - height) / 2, width, height };
}
