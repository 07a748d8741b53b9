import { useState } from 'react';

/** Returns a view's size in whole points, null until it is laid out, and its `onLayout` handler. */
export default function useMeasuredSize() {
  const [size, setSize] = useState(null);

  function handleLayout({ nativeEvent: { layout } }) {
    const width = Math.floor(layout.width);
    const height = Math.floor(layout.height);
    // A screen that is covered by another can report an empty layout.
    if (width > 0 && (width !== size?.width || height !== size?.height)) setSize({ width, height });
  }

  return [size, handleLayout];
}
