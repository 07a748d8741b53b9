import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIDES } from '../../airway/tree';
import { scopeColors, spacing } from '../../constants/theme';
import { clamp } from '../../utils/math';
import ColorScheme from '../ui/ColorScheme';
import Sheet from '../ui/Sheet';
import useLayout from '../ui/useLayout';
import DifferenceList from './DifferenceList';
import PairView from './PairView';

const VIEW_SIZE = { min: 140, max: 340 };
/** Points of the window's height that the sheet needs besides the views. */
const CHROME_HEIGHT = 210;

/** The right and left endoscopic views of `pair`, side by side, on a scope screen's colours. */
export default function PairSheet({ pair, onOpen, onDismiss }) {
  const { t } = useTranslation();
  const { width, height } = useLayout();
  const columnWidth = (width - 3 * spacing.sm) / 2;
  const size = Math.floor(
    clamp(Math.min(columnWidth, height - CHROME_HEIGHT), VIEW_SIZE.min, VIEW_SIZE.max),
  );

  return (
    <ColorScheme scheme="scope">
      <Sheet
        isVisible
        testID="pair-sheet"
        title={t(`explore.comparison.pairs.${pair.lobeGroup}.title`)}
        onDismiss={onDismiss}
      >
        <View style={styles.views}>
          {SIDES.map((side) => (
            <PairView key={side} side={side} {...pair[side]} size={size} onOpen={onOpen} />
          ))}
        </View>
        <DifferenceList lobeGroups={[pair.lobeGroup]} />
      </Sheet>
    </ColorScheme>
  );
}

const styles = StyleSheet.create({
  // A band across the sheet, in the colour of the views' masked corners.
  views: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginHorizontal: -spacing.lg,
    padding: spacing.sm,
    backgroundColor: scopeColors.background,
  },
});
