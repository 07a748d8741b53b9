import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { lobeColors, radii, spacing } from '../../constants/theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import { GROUP_PAIRS } from './comparisonPairs';

/** States how the two lungs differ in each of `lobeGroups`. */
export default function DifferenceList({ lobeGroups }) {
  const { t } = useTranslation();
  return (
    <Card>
      {lobeGroups.flatMap((lobeGroup) =>
        GROUP_PAIRS[lobeGroup].differenceKeys.map((key) => (
          <View key={key} style={styles.row}>
            <View style={[styles.bar, { backgroundColor: lobeColors[lobeGroup] }]} />
            <AppText variant="caption" style={styles.text}>
              {t(`explore.comparison.differences.${key}`)}
            </AppText>
          </View>
        )),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  bar: { width: spacing.xs, borderRadius: radii.pill },
  text: { flex: 1 },
});
