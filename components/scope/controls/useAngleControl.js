import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { useHaptics } from '../../../store/StoreProvider';
import { declareStandardActions } from '../../ui/accessibilityProps';
import useScopeAngle from './useScopeAngle';

const TAP_MAX_DURATION_MS = 250;
const TAP_MAX_DISTANCE_PT = 5;
const ANGLE_RANGE_DEG = 180;

/**
 * What the pad and the ring share: a drag that starts without slop, a tap that returns to neutral,
 * and adjustable accessibility. `applyDelta(deltaDeg)` changes the scope's `angleKey`.
 */
export default function useAngleControl({
  channel,
  angleKey,
  applyDelta,
  stepDeg,
  onDragBegin,
  onDragChange,
  describeAngle,
  neutralLabel,
  isDisabled,
  testID,
}) {
  const haptics = useHaptics();
  const { angleDeg, settledDeg } = useScopeAngle(channel, angleKey);
  const isTouched = useSharedValue(false);

  function returnToNeutral() {
    applyDelta(-channel.getCommandedAngles()[angleKey]);
    haptics.playSelection();
  }

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    if (isDisabled) return;
    if (actionName === 'activate') returnToNeutral();
    else applyDelta(actionName === 'increment' ? stepDeg : -stepDeg);
  }

  const pan = Gesture.Pan()
    .withTestId(testID)
    .runOnJS(true)
    .enabled(!isDisabled)
    .minDistance(0)
    .onBegin((event) => {
      isTouched.set(true);
      onDragBegin(event);
    })
    .onChange((event) => onDragChange(event))
    .onFinalize(() => isTouched.set(false));
  const tap = Gesture.Tap()
    .withTestId(`${testID}-tap`)
    .runOnJS(true)
    .enabled(!isDisabled)
    .maxDuration(TAP_MAX_DURATION_MS)
    .maxDistance(TAP_MAX_DISTANCE_PT)
    .onEnd((event, isSuccessful) => isSuccessful && returnToNeutral());

  return {
    angleDeg,
    isTouched,
    gesture: Gesture.Simultaneous(pan, tap),
    viewProps: {
      testID,
      accessible: true,
      accessibilityRole: 'adjustable',
      'aria-disabled': isDisabled,
      'aria-valuemin': -ANGLE_RANGE_DEG,
      'aria-valuemax': ANGLE_RANGE_DEG,
      'aria-valuenow': settledDeg,
      'aria-valuetext': describeAngle(settledDeg),
      accessibilityActions: [
        ...declareStandardActions('increment', 'decrement'),
        { name: 'activate', label: neutralLabel },
      ],
      onAccessibilityAction: handleAccessibilityAction,
    },
  };
}
