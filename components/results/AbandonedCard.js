import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../ui/Card';
import IconTile from '../ui/IconTile';
import LabelBlock from '../ui/LabelBlock';

export default function AbandonedCard() {
  const { t } = useTranslation();
  return (
    <Card accessible style={styles.card}>
      <IconTile icon="stop-circle-outline" tone="neutral" size={48} />
      <LabelBlock
        variant="heading"
        label={t('results.abandoned.title')}
        description={t('results.abandoned.message')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
});
