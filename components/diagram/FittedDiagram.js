import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AirwayDiagram, { DIAGRAM_ASPECT_RATIO } from './AirwayDiagram';

/** Tall enough for the segment labels. A short window scrolls rather than lose them. */
const MIN_HEIGHT = 200;

/** An `AirwayDiagram` as wide as its container, and no taller than `maxHeight`. */
export default function FittedDiagram({ maxHeight, ...diagramProps }) {
  const [width, setWidth] = useState(0);
  const heightLimit = Math.max(maxHeight, MIN_HEIGHT);
  const height = Math.min(width / DIAGRAM_ASPECT_RATIO, heightLimit);
  return (
    <View
      testID="fitted-diagram"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.frame, { maxHeight: heightLimit }]}
    >
      {width > 0 && <AirwayDiagram width={width} height={height} {...diagramProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // When maxHeight applies, a phone narrows the frame to keep its aspect ratio. A browser does not.
  frame: { width: '100%', aspectRatio: DIAGRAM_ASPECT_RATIO, alignSelf: 'center' },
});
