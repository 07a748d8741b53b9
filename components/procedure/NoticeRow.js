import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { durationsMs, spacing, tones } from '../../constants/theme';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import useAnnouncement from '../ui/useAnnouncement';

const ENTERING = FadeIn.duration(durationsMs.short);

/** One line of `NoticeStack`. A screen reader speaks the `detail` even while it is not shown. */
export default function NoticeRow({ notice, format, isDetailShown }) {
  const { title, detail, icon, tone, isAlert, testID } = notice;
  useAnnouncement(detail ? `${title}\n${detail}` : title);
  const isWarning = tone === 'warning' || tone === 'danger';
  return (
    <Animated.View entering={ENTERING} accessible testID={testID} style={styles.row}>
      <Icon name={icon} size={format.iconSize} color={tones[tone].onDark} />
      <View style={styles.texts}>
        <AppText
          variant={isAlert ? format.alert : format.title}
          tone={isWarning ? tone : undefined}
        >
          {title}
        </AppText>
        {detail && isDetailShown ? (
          <AppText variant={format.detail} color={tones.neutral.onDark}>
            {detail}
          </AppText>
        ) : null}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  texts: { flexShrink: 1 },
});
