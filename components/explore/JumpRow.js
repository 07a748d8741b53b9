import { StyleSheet, View } from 'react-native';

import { isSegment } from '../../airway/tree';
import { THUMBNAILS } from '../../assets/thumbnails';
import { radii, spacing } from '../../constants/theme';
import { useSettings } from '../../store/StoreProvider';
import useAnatomyNames from '../anatomy/useAnatomyNames';
import AppText from '../ui/AppText';
import { useColors } from '../ui/ColorScheme';
import OctagonImage from '../ui/OctagonImage';
import Touchable from '../ui/Touchable';
import useLayout from '../ui/useLayout';

const THUMBNAIL_SIZES = { compact: 40, regular: 48 };

export default function JumpRow({ nodeId, isSelected, onPress, style }) {
  const colors = useColors();
  const { isCompact } = useLayout();
  const isFacing = useSettings((settings) => settings.operatorPosition === 'facing');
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
      style={[styles.row, surface, style]}
    >
      <OctagonImage
        source={THUMBNAILS[nodeId]}
        size={THUMBNAIL_SIZES[isCompact ? 'compact' : 'regular']}
        style={isFacing && styles.turned}
      />
      <View style={styles.names}>
        <AppText variant="captionBold">{getShortLabel(nodeId)}</AppText>
        {isSegment(nodeId) && (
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.sm,
    borderWidth: 1,
  },
  // The thumbnails are rendered from the patient's head.
  turned: { transform: [{ rotate: '180deg' }] },
  names: { flex: 1 },
});
