import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PICTURES } from '../../assets/thumbnails';
import { spacing } from '../../constants/theme';
import { DIFFICULTIES } from '../../simulation/caseSpec';
import OptionCard from '../ui/OptionCard';
import Section from '../ui/Section';
import useLayout from '../ui/useLayout';

const PHONE_IMAGE_SIZE = 72;
const COMPACT_IMAGE_SIZE = 52;
const TABLET_IMAGE_HEIGHT_FRACTIONS = { portrait: 0.24, landscape: 0.18 };

function getImageSize({ height, isLandscape, isTablet, isDense }) {
  const orientation = isLandscape ? 'landscape' : 'portrait';
  if (isTablet) return Math.round(height * TABLET_IMAGE_HEIGHT_FRACTIONS[orientation]);
  return isDense ? COMPACT_IMAGE_SIZE : PHONE_IMAGE_SIZE;
}

export default function DifficultyPicker({ value, onChange }) {
  const { t } = useTranslation();
  const layout = useLayout();
  return (
    <Section title={t('shell.setup.difficulty')}>
      <View accessibilityRole="radiogroup" style={layout.isTablet ? styles.row : styles.stack}>
        {DIFFICULTIES.map((difficulty) => (
          <OptionCard
            key={difficulty}
            title={t(`common.difficulty.${difficulty}`)}
            description={t(`shell.setup.lesionSite.${difficulty}`)}
            image={PICTURES[difficulty]}
            imageSize={getImageSize(layout)}
            isImageAbove={layout.isTablet && !layout.isLandscape}
            isSelected={difficulty === value}
            testID={`difficulty-${difficulty}`}
            onPress={() => onChange(difficulty)}
            style={layout.isTablet && styles.tabletCard}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.lg },
  tabletCard: { flex: 1, gap: spacing.lg, padding: spacing.lg },
});
