import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radii, scopeColors, spacing, tones } from '../../constants/theme';
import { useProcedure } from '../../store/StoreProvider';
import Highlight from '../scope/controls/Highlight';
import TapArea from '../scope/TapArea';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';

export default function WaitButton() {
  const { t } = useTranslation();
  const fastForwardCase = useProcedure((state) => state.fastForwardCase);
  const isHighlighted = useProcedure((state) => state.instruction?.control === 'wait');
  const label = t('procedure.tools.wait');
  return (
    <TapArea
      testID="wait-button"
      accessibilityLabel={label}
      onPress={fastForwardCase}
      style={styles.button}
    >
      <Icon name="play-forward" size={22} color={tones.violet.onDark} />
      <AppText variant="captionBold" align="center">
        {label}
      </AppText>
      {isHighlighted && <Highlight borderRadius={radii.md} controlTestID="wait-button" />}
    </TapArea>
  );
}

const styles = StyleSheet.create({
  button: {
    width: '100%',
    height: '100%',
    maxWidth: 180,
    maxHeight: 96,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: scopeColors.surface,
  },
});
