import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import IconTile from './IconTile';
import LabelBlock from './LabelBlock';

const TILE_SIZE = 32;

export default function InfoRow({ icon, tone, label, description }) {
  return (
    <View accessible style={[styles.row, !description && styles.singleLine]}>
      <IconTile icon={icon} tone={tone} size={TILE_SIZE} />
      <LabelBlock label={label} description={description} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  singleLine: { alignItems: 'center' },
});
