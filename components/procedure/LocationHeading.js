import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, typography } from '../../constants/theme';
import { useProcedure } from '../../store/StoreProvider';
import useAnatomyNames from '../anatomy/useAnatomyNames';
import SegmentCountPill from '../readouts/SegmentCountPill';
import { estimateTextWidth } from '../scope/textWidth';
import useStatusStyle from '../scope/useStatusStyle';
import AppText from '../ui/AppText';
import Pill from '../ui/Pill';
import useAnnouncement from '../ui/useAnnouncement';

const PILLS_WIDTH = 130;
/** Two lines hold less than twice the width, because they break between words. */
const STACKED_WRAP_CAPACITY = 1.5;

const STATE_TONES = {
  pre_sedation: 'neutral',
  sedated: 'violet',
  inserted: 'info',
  lesion_found: 'warning',
  biopsied: 'success',
};

/** The scope's location, the count of visited segments and the session state. */
export default function LocationHeading() {
  const { t } = useTranslation();
  const { isStacked, headingVariant, width } = useStatusStyle();
  const { getLabel } = useAnatomyNames();
  const knownNodeId = useProcedure(({ readouts }) => readouts.isNodeNameKnown && readouts.nodeId);
  const visitedCount = useProcedure(({ readouts }) => readouts.visitedSegmentCount);
  const sessionState = useProcedure(({ readouts }) => readouts.state);
  const name = knownNodeId ? getLabel(knownNodeId) : t('procedure.location.unconfirmed');
  const stateName = t(`procedure.states.${sessionState}`);
  useAnnouncement(name, { isQueued: true });
  useAnnouncement(stateName, { isQueued: true });

  const nameWidth = estimateTextWidth(name, typography[headingVariant].fontSize);
  const isNameTooWide =
    nameWidth > (isStacked ? width * STACKED_WRAP_CAPACITY : width - PILLS_WIDTH);
  const pillStyle = width < PILLS_WIDTH ? styles.narrowPill : styles.pill;

  return (
    <View style={isStacked ? styles.stack : styles.row}>
      <AppText
        testID="current-node"
        accessibilityRole="header"
        variant={isNameTooWide ? 'captionBold' : headingVariant}
        allowFontScaling={false}
        isSecondary={!knownNodeId}
        numberOfLines={isStacked ? 2 : 1}
        adjustsFontSizeToFit
        style={!isStacked && styles.name}
      >
        {name}
      </AppText>
      <View style={[styles.row, isStacked && styles.wrapping]}>
        <SegmentCountPill testID="visited-count" visitedCount={visitedCount} style={pillStyle} />
        <Pill
          testID="session-state"
          label={stateName}
          tone={STATE_TONES[sessionState]}
          style={pillStyle}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  wrapping: { flexWrap: 'wrap' },
  stack: { gap: spacing.xs },
  name: { flex: 1 },
  pill: { paddingHorizontal: 6 },
  narrowPill: { paddingHorizontal: spacing.xs },
});
