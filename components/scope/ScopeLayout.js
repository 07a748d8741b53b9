import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { scopeColors } from '../../constants/theme';
import ColorScheme from '../ui/ColorScheme';
import useLayout from '../ui/useLayout';
import AngulationPad from './controls/AngulationPad';
import { getHintSigns } from './controls/controlMapping';
import HoldButton from './controls/HoldButton';
import RotationRing from './controls/RotationRing';
import ToolButton from './controls/ToolButton';
import { computeScopeLayout } from './layout/computeScopeLayout';
import { computeToolFrames } from './layout/railLayout';
import useIsScreenActive from './useIsScreenActive';
import { ScopeLayoutContext } from './useScopeLayout';

/**
 * A whole scope screen: the view, the steering controls, the tool rail and three slots. Every part
 * is positioned absolutely in one parent, so a change of orientation remounts none of them.
 * `highlightedControl` is 'pad', 'ring', 'advance', 'withdraw' or the key of a tool.
 */
export default function ScopeLayout({
  header,
  renderView,
  status,
  map,
  tools = [],
  channel,
  highlightedControl,
  steeringHint,
  isAdvanceDisabled,
  onAdvanceRefused,
  isDisabled = false,
  testID,
  children,
}) {
  const { width, height } = useLayout();
  const insets = useSafeAreaInsets();
  const isScreenActive = useIsScreenActive();
  const hasTools = tools.length > 0;
  const layout = useMemo(
    () => computeScopeLayout({ width, height, insets, hasTools }),
    [width, height, insets, hasTools],
  );
  const toolFrames = hasTools ? computeToolFrames(layout.rail, tools) : [];
  const { rotationSign, angulationSign } = getHintSigns(steeringHint);

  const getControlProps = (name) => ({
    channel,
    frame: layout[name],
    isHighlighted: highlightedControl === name,
    isDisabled: isDisabled || !isScreenActive,
  });

  return (
    <ColorScheme scheme="scope">
      <ScopeLayoutContext value={layout}>
        <View testID={testID} style={styles.screen}>
          <View style={[styles.slot, layout.header]}>{header}</View>
          <View style={[styles.slot, layout.view]}>{renderView(layout.view.width)}</View>
          <View style={[styles.slot, layout.status]}>{status}</View>
          <View style={[styles.slot, layout.map]}>{map}</View>
          <AngulationPad {...getControlProps('pad')} hintSign={angulationSign} />
          <RotationRing {...getControlProps('ring')} hintSign={rotationSign} />
          <HoldButton
            {...getControlProps('advance')}
            motion="advance"
            isBlocked={isAdvanceDisabled}
            onRefused={onAdvanceRefused}
          />
          <HoldButton {...getControlProps('withdraw')} motion="withdraw" />
          {tools.map((tool, index) => (
            <ToolButton
              key={tool.key}
              tool={{ isHighlighted: highlightedControl === tool.key, ...tool }}
              frame={toolFrames[index]}
              isScreenDisabled={isDisabled}
            />
          ))}
          {children}
        </View>
      </ScopeLayoutContext>
    </ColorScheme>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: scopeColors.background },
  slot: { position: 'absolute' },
});
