import { useMemo } from 'react';

import { computeToolFrames } from '../layout/railLayout';
import useIsScreenActive from '../useIsScreenActive';
import useLatestCallback from '../useLatestCallback';
import useScopeLayout from '../useScopeLayout';
import AngulationPad from './AngulationPad';
import { getHintSigns } from './controlMapping';
import HoldButton from './HoldButton';
import RotationRing from './RotationRing';
import ToolButton from './ToolButton';

/**
 * The pad, the ring, the holds and the tool rail, each at its rectangle of the scope layout.
 * `highlightedControl` is 'pad', 'ring', 'advance', 'withdraw' or the key of a tool. A tool is
 * `{ key, icon, label, caption, captionLineCount, onPress, isDisabled, onDisabledPress, variant,
 * testID }`.
 */
export default function ScopeControls({
  channel,
  tools,
  highlightedControl,
  steeringHint,
  isAdvanceDisabled,
  onAdvanceRefused,
  isDisabled = false,
}) {
  const layout = useScopeLayout();
  const isScreenActive = useIsScreenActive();
  // The guide changes a prop several times a second. Stable props let the other controls skip it.
  const toolFrames = useMemo(
    () => (layout.rail ? computeToolFrames(layout.rail, tools) : []),
    [layout.rail, tools],
  );
  const handleAdvanceRefused = useLatestCallback(onAdvanceRefused);
  const { rotationSign, angulationSign } = getHintSigns(steeringHint);

  const isInteractive = isScreenActive && !isDisabled;

  const getControlProps = (name) => ({
    channel,
    frame: layout[name],
    isHighlighted: isInteractive && highlightedControl === name,
    isDisabled: !isInteractive,
  });

  return (
    <>
      <AngulationPad {...getControlProps('pad')} hintSign={angulationSign} />
      <RotationRing {...getControlProps('ring')} hintSign={rotationSign} />
      <HoldButton
        {...getControlProps('advance')}
        motion="advance"
        isBlocked={isAdvanceDisabled}
        onRefused={handleAdvanceRefused}
      />
      <HoldButton {...getControlProps('withdraw')} motion="withdraw" />
      {tools.map((tool, index) => (
        <ToolButton
          key={tool.key}
          tool={tool}
          frame={toolFrames[index]}
          isHighlighted={isInteractive && (tool.isHighlighted ?? highlightedControl === tool.key)}
          isScreenDisabled={isDisabled}
        />
      ))}
    </>
  );
}
