import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { scopeColors } from '../../constants/theme';
import ColorScheme from '../ui/ColorScheme';
import useLayout from '../ui/useLayout';
import ScopeControls from './controls/ScopeControls';
import { computeScopeLayout } from './layout/computeScopeLayout';
import { ScopeLayoutContext } from './layout/ScopeLayoutContext';

/**
 * A whole scope screen: the view, the slots and the controls, which take the remaining props (see
 * `ScopeControls`). A `panel` replaces everything but the header and the view. Every part is
 * positioned absolutely in one parent, so a change of orientation remounts none of them.
 */
export default function ScopeLayout({
  header,
  renderView,
  status,
  map,
  panel,
  tools = [],
  testID,
  ...controlProps
}) {
  const { width, height } = useLayout();
  const insets = useSafeAreaInsets();
  const hasTools = tools.length > 0;
  const hasPanel = Boolean(panel);
  const layout = useMemo(
    () => computeScopeLayout({ width, height, insets, hasTools, hasPanel }),
    [width, height, insets, hasTools, hasPanel],
  );

  return (
    <ColorScheme scheme="scope">
      <ScopeLayoutContext value={layout}>
        <View testID={testID} style={styles.screen}>
          <View style={[styles.slot, layout.header]}>{header}</View>
          <View style={[styles.slot, layout.view]}>{renderView(layout.view.width)}</View>
          {hasPanel ? (
            <View style={[styles.slot, layout.panel]}>{panel}</View>
          ) : (
            <>
              <View style={[styles.slot, layout.status]}>{status}</View>
              <View style={[styles.slot, layout.map]}>{map}</View>
              <ScopeControls tools={tools} {...controlProps} />
            </>
          )}
        </View>
      </ScopeLayoutContext>
    </ColorScheme>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: scopeColors.background },
  slot: { position: 'absolute' },
});
