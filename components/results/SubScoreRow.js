import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, tones } from '../../constants/theme';
import AppText from '../ui/AppText';
import ProgressBar from '../ui/ProgressBar';

/** One part of the score. `detail` is the measurement that earned its `points`. */
export default function SubScoreRow({ label, detail, points, maximum, tone }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      accessibilityLabel={t('results.score.part', { label, detail, points, maximum })}
      style={styles.row}
    >
      <View style={styles.line}>
        <View style={styles.measurement}>
          <AppText variant="captionBold">{label}</AppText>
          <AppText variant="caption" isSecondary>
            {detail}
          </AppText>
        </View>
        <AppText variant="caption" isSecondary>
          <AppText variant="captionBold">{points}</AppText>/{maximum}
        </AppText>
      </View>
      <ProgressBar fraction={points / maximum} color={tones[tone].solid} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2 },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  measurement: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
