import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIDES } from '../../airway/tree';
import { spacing } from '../../constants/theme';
import FittedDiagram from '../diagram/FittedDiagram';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import useLayout from '../ui/useLayout';
import { countBronchi } from './comparisonPairs';

/** Points of the window's height that the screen's header and the card's own text take. */
const CHROME_HEIGHT = 140;
/** In portrait the pairs follow below, so the diagram takes only this share of the height. */
const PORTRAIT_HEIGHT_SHARE = 0.55;

export default function ComparisonFigure({ onNodePress }) {
  const { t } = useTranslation();
  const { height, isCompact, isLandscape } = useLayout();
  const maxHeight = isLandscape ? height - CHROME_HEIGHT : height * PORTRAIT_HEIGHT_SHARE;
  return (
    <Card style={styles.card}>
      <View style={styles.headings}>
        {SIDES.map((side) => (
          <AppText
            key={side}
            variant={isCompact ? 'captionBold' : 'label'}
            align="center"
            style={styles.heading}
          >
            {t('explore.comparison.sideHeading', {
              side: t(`anatomy.sides.${side}`),
              total: countBronchi(side),
            })}
          </AppText>
        ))}
      </View>
      <FittedDiagram maxHeight={maxHeight} onNodePress={onNodePress} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.md },
  headings: { flexDirection: 'row' },
  heading: { flex: 1 },
});
