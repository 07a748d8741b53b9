import { StyleSheet, View } from 'react-native';

import { getNode } from '../../airway/tree';
import { radii, spacing } from '../../constants/theme';
import useAnatomyNames from '../diagram/useAnatomyNames';
import AppText from '../ui/AppText';
import { useColors } from '../ui/ColorScheme';
import Touchable from '../ui/Touchable';

export default function JumpRow({ nodeId, isSelected, onPress }) {
  const colors = useColors();
  const { getLabel, getShortLabel, getAnatomicalName } = useAnatomyNames();
  const surface = {
    backgroundColor: colors.surface,
    borderColor: isSelected ? colors.accent : colors.surface,
  };

  return (
    <Touchable
      testID={`jump-${nodeId}`}
      accessibilityLabel={getLabel(nodeId)}
      aria-selected={isSelected}
      onPress={() => onPress(nodeId)}
      style={[styles.row, surface]}
    >
      <View style={styles.names}>
        <AppText variant="captionBold">{getShortLabel(nodeId)}</AppText>
        {getNode(nodeId).level === 'segmental' && (
          <AppText variant="micro" isSecondary>
            {getAnatomicalName(nodeId)}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.sm,
    borderWidth: 1,
  },
  names: { flex: 1 },
});
