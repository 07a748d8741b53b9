import { useTranslation } from 'react-i18next';

import OptionCard from '../ui/OptionCard';
import Section from '../ui/Section';
import useLayout from '../ui/useLayout';

const DIFFICULTIES = ['basic', 'standard'];
const IMAGE_SIZES = { dense: 52, phone: 72, tablet: 128 };

export default function DifficultyPicker({ value, onChange }) {
  const { t } = useTranslation();
  const { isCompact, isTablet } = useLayout();
  const phoneImageSize = isCompact ? IMAGE_SIZES.dense : IMAGE_SIZES.phone;
  return (
    <Section accessibilityRole="radiogroup" title={t('shell.setup.difficulty')}>
      {DIFFICULTIES.map((difficulty) => (
        <OptionCard
          key={difficulty}
          title={t(`common.difficulty.${difficulty}`)}
          description={t(`shell.setup.lesionSite.${difficulty}`)}
          imageSize={isTablet ? IMAGE_SIZES.tablet : phoneImageSize}
          isSelected={difficulty === value}
          testID={`difficulty-${difficulty}`}
          onPress={() => onChange(difficulty)}
        />
      ))}
    </Section>
  );
}
