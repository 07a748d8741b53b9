import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIDES } from '../../airway/tree';
import { scopeColors, spacing } from '../../constants/theme';
import ColorScheme from '../ui/ColorScheme';
import Sheet, { MAX_SHEET_WIDTH } from '../ui/Sheet';
import useLayout from '../ui/useLayout';
import DifferenceList from './DifferenceList';
import PairView from './PairView';

const BAND_PADDING = spacing.sm;
/** In landscape on a phone, the names and the button stand beside each view. */
const SIDE_CAPTION_WIDTH = 124;
/** Points of the window's height that the sheet needs besides such a view. */
const SHORT_CHROME_HEIGHT = 130;

function computeViewSize({ width, height, isShort }) {
  const columnWidth = (Math.min(width, MAX_SHEET_WIDTH) - 2 * BAND_PADDING - spacing.sm) / 2;
  return Math.floor(
    isShort
      ? Math.min(columnWidth - SIDE_CAPTION_WIDTH, height - SHORT_CHROME_HEIGHT)
      : columnWidth,
  );
}

/** The right and left endoscopic views of `pair`, side by side, on a scope screen's colours. */
export default function PairSheet({ pair, onOpen, onDismiss }) {
  const { t } = useTranslation();
  const size = computeViewSize(useLayout());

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
    padding: BAND_PADDING,
    backgroundColor: scopeColors.background,
  },
});
