import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { durationsMs, radii, scopeColors, spacing, tones } from '../../constants/theme';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import useAnnouncement from '../ui/useAnnouncement';

const ENTERING = FadeIn.duration(durationsMs.short);
const SIZES = [
  { minViewSize: 500, iconSize: 22, title: 'label', detail: 'caption', padding: spacing.sm },
  { minViewSize: 340, iconSize: 16, title: 'captionBold', detail: 'micro', padding: spacing.xs },
  { minViewSize: 0, iconSize: 14, title: 'microBold', detail: 'micro', padding: spacing.xs },
];

/** A caption over an endoscopic view of `viewSize` points. `isAlert` enlarges its title. */
export default function NoticeCard({ title, detail, icon, tone, viewSize, isAlert, testID }) {
  useAnnouncement(detail ? `${title}\n${detail}` : title);
  const size = SIZES.find(({ minViewSize }) => viewSize >= minViewSize);
  const color = tones[tone].onDark;
  return (
    <Animated.View
      entering={ENTERING}
      accessible
      testID={testID}
      style={[
        styles.card,
        {
          borderColor: color,
          paddingVertical: size.padding,
          paddingHorizontal: size.padding + spacing.xs,
        },
      ]}
    >
      <Icon name={icon} size={size.iconSize} color={color} />
      <View style={styles.texts}>
        <AppText variant={isAlert ? 'heading' : size.title} tone={isAlert ? tone : undefined}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant={size.detail} color={tones.neutral.onDark}>
            {detail}
          </AppText>
        ) : null}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: radii.sm,
    borderWidth: 1,
    backgroundColor: scopeColors.surfaceMuted,
  },
  texts: { flexShrink: 1 },
});
