import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import useScopeLayout from '../scope/useScopeLayout';
import AppText from '../ui/AppText';
import useAnatomyNames from './useAnatomyNames';

/** A node's label, then its anatomical name where that says more, then `children`. */
export default function BronchusHeading({ nodeId, children }) {
  const { isTablet, isLandscape, isCompact, panel } = useScopeLayout();
  const isNarrow = isCompact || (isLandscape && !isTablet && !panel);
  const { getLabel, getAnatomicalName } = useAnatomyNames();
  const label = getLabel(nodeId);
  const anatomicalName = getAnatomicalName(nodeId);

  return (
    <View style={styles.row}>
      <AppText
        testID="current-node"
        accessibilityRole="header"
        variant={isNarrow ? 'heading' : 'title'}
        style={styles.text}
      >
        {label}
      </AppText>
      {anatomicalName !== label && (
        <AppText variant={isNarrow ? 'caption' : 'body'} isSecondary style={styles.text}>
          {anatomicalName}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  text: { flexShrink: 1 },
});
