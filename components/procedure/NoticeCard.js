import { StyleSheet, View } from 'react-native';

import { radii, scopeColors, spacing, tones } from '../../constants/theme';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import useAnnouncement from './useAnnouncement';

/** A caption over the endoscopic view. `isDense` suits a view narrower than a phone. */
export default function NoticeCard({ title, detail, icon, tone, isDense, testID }) {
  useAnnouncement(detail ? `${title}\n${detail}` : title);
  const color = tones[tone].onDark;
  return (
    <View accessible testID={testID} style={[styles.card, { borderColor: color }]}>
      <Icon name={icon} size={isDense ? 14 : 18} color={color} />
      <View style={styles.texts}>
        <AppText variant={isDense ? 'microBold' : 'captionBold'}>{title}</AppText>
        {detail ? (
          <AppText variant="micro" color={tones.neutral.onDark}>
            {detail}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    borderWidth: 1,
    backgroundColor: scopeColors.surfaceMuted,
  },
  texts: { flexShrink: 1 },
});
