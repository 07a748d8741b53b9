import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import useAnatomyNames from '../anatomy/useAnatomyNames';
import IconTile from '../ui/IconTile';
import LabelBlock from '../ui/LabelBlock';
import { describeCleanRun, describeFinding } from './adviceText';
import TitledCard from './TitledCard';

/** What to do next time: one row for each finding in `advice`, or a next challenge if none. */
export default function AdviceCard({ run, advice }) {
  const { t } = useTranslation();
  const names = useAnatomyNames();
  const items =
    advice.length > 0
      ? advice.map((finding) => describeFinding(finding, t, names))
      : [describeCleanRun(run, t)];

  return (
    <TitledCard title={t('results.advice.title')} style={styles.card}>
      {items.map(({ icon, tone, title, message }) => (
        <View key={title} accessible testID="advice-item" style={styles.item}>
          <IconTile icon={icon} tone={tone} size={36} />
          <LabelBlock label={title} description={message} />
        </View>
      ))}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  item: { flexDirection: 'row', gap: spacing.md },
});
