import { StyleSheet, View } from 'react-native';

import { lightColors, radii, tones } from '../../constants/theme';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';

export const TILE_SIZE = 48;
const BADGE_SIZE = 20;

export default function ScoreTile({ summary, isPersonalBest }) {
  const fullExamTone = summary.isGuided ? 'violet' : 'primary';
  const tone = summary.isFullExam ? fullExamTone : 'neutral';
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].tint }]}>
      {summary.total === null ? (
        <Icon name="remove" color={tones.neutral.text} />
      ) : (
        <AppText variant="heading" tone={tone} maxFontSizeMultiplier={1.3}>
          {summary.total}
        </AppText>
      )}
      {isPersonalBest && (
        <View style={styles.badge}>
          <Icon name="trophy" size={11} color={tones.warning.text} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
  },
  badge: {
    position: 'absolute',
    top: -6,
    right: -6,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: lightColors.surface,
    backgroundColor: tones.warning.onDark,
  },
});
