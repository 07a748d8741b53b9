import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useSettings } from '../../store/StoreProvider';
import { VIEW_DRAG_DEG } from './controls/controlMapping';
import AimCue from './view/AimCue';
import EndoscopeSurface from './view/EndoscopeSurface';
import LabelOverlay from './view/LabelOverlay';
import SteeringArrows from './view/SteeringArrows';
import useSurfaceSize from './view/useSurfaceSize';

/** A drag must travel this far before it steers, so that a label can still be tapped. */
const LABEL_TAP_SLOP_PT = 6;

/**
 * The endoscopic image of the snapshots on `channel`, in a square of `size` points. The remaining
 * props choose its labels (see `LabelOverlay`). While `isSteerable`, a horizontal drag rotates the
 * scope and a vertical drag bends it.
 */
export default function EndoscopeView({
  channel,
  size,
  isSteerable = false,
  aimCue,
  steeringHint,
  testID = 'endoscope-view',
  ...labelProps
}) {
  const sensitivity = useSettings((settings) => settings.sensitivity);
  const surfaceSize = useSurfaceSize(size);
  const gain = sensitivity / size;

  const pan = Gesture.Pan()
    .withTestId(testID)
    .runOnJS(true)
    .enabled(isSteerable)
    .minDistance(labelProps.onOpeningPress ? LABEL_TAP_SLOP_PT : 0)
    .onChange(({ changeX, changeY }) => {
      channel.rotate(changeX * gain * VIEW_DRAG_DEG.rotation);
      channel.angulate(-changeY * gain * VIEW_DRAG_DEG.angulation);
    });

  return (
    <GestureDetector gesture={pan} touchAction={isSteerable ? 'none' : 'auto'}>
      <View testID={testID} style={[styles.view, { width: size, height: size }]}>
        {surfaceSize !== null && (
          <EndoscopeSurface key={surfaceSize} channel={channel} size={surfaceSize} />
        )}
        <LabelOverlay
          channel={channel}
          viewSize={size}
          hasAimCue={Boolean(aimCue)}
          {...labelProps}
        />
        {aimCue ? <AimCue cue={aimCue} viewSize={size} /> : null}
        {steeringHint ? <SteeringArrows steeringHint={steeringHint} viewSize={size} /> : null}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  view: { overflow: 'hidden' },
});
