import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIDES } from '../../airway/tree';
import { lobeColors, spacing } from '../../constants/theme';
import LegendLabel from '../diagram/LegendLabel';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import { useColors } from '../ui/ColorScheme';
import Icon from '../ui/Icon';
import { countBronchi } from './comparisonPairs';

function describeSide(t, lobeGroup, side) {
  const name = t(`explore.comparison.pairs.${lobeGroup}.${side}.name`);
  const total = countBronchi(side, lobeGroup);
  return {
    side,
    heading: total > 0 ? t('explore.comparison.groupHeading', { name, total }) : name,
    summary: t(`explore.comparison.pairs.${lobeGroup}.${side}.summary`),
  };
}

/** One lobe group of the right lung beside its equivalent on the left. */
export default function PairRow({ lobeGroup, onPress }) {
  const { t } = useTranslation();
  const colors = useColors();
  const cells = SIDES.map((side) => describeSide(t, lobeGroup, side));
  const spokenCells = cells.map(
    ({ side, heading, summary }) => `${t(`anatomy.sides.${side}`)}: ${heading}, ${summary}`,
  );

  return (
    <Card
      testID={`pair-${lobeGroup}`}
      accessibilityLabel={spokenCells.join('. ')}
      accessibilityHint={t('explore.comparison.pairHint')}
      onPress={onPress}
      style={styles.row}
    >
      {cells.map(({ side, heading, summary }) => (
        <View
          key={side}
          testID={`pair-${lobeGroup}-${side}`}
          style={[styles.cell, side === 'L' && [styles.secondCell, { borderColor: colors.border }]]}
        >
          <LegendLabel color={lobeColors[lobeGroup]}>{heading}</LegendLabel>
          <AppText variant="caption" isSecondary>
            {summary}
          </AppText>
        </View>
      ))}
      <Icon name="chevron-forward" size={14} color={colors.textSecondary} style={styles.chevron} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 0, paddingVertical: spacing.md, paddingHorizontal: 0 },
  cell: { width: '50%', paddingLeft: spacing.md, paddingRight: spacing.xs },
  secondCell: { borderLeftWidth: 1, paddingRight: spacing.lg },
  chevron: { position: 'absolute', right: spacing.xs, alignSelf: 'center' },
});
