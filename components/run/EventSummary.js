import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii } from '../../constants/theme';
import { formatDuration } from '../../utils/format';
import useAnatomyNames from '../anatomy/useAnatomyNames';
import ToolIcon from '../scope/ToolIcon';
import AppText from '../ui/AppText';
import { useTone } from '../ui/ColorScheme';
import Icon from '../ui/Icon';
import { describeEvent } from './timelineEvents';

const BADGE_SIZE = 30;

/**
 * The time, icon and text of a timeline `event`, as the children of a row. With `isClamped`
 * the text takes at most three lines. `children` go below the text.
 */
export default function EventSummary({ event, isClamped = false, children }) {
  const { t } = useTranslation();
  const { icon, toolIcon, tone, title, detail } = describeEvent(event, t, useAnatomyNames());
  const { text, tint } = useTone(tone);
  return (
    <>
      <AppText variant="caption" isSecondary>
        {formatDuration(event.tMs)}
      </AppText>
      <View style={[styles.badge, { backgroundColor: tint }]}>
        {toolIcon ? (
          <ToolIcon name={toolIcon} size={18} color={text} />
        ) : (
          <Icon name={icon} size={16} color={text} />
        )}
      </View>
      <View style={styles.text}>
        <AppText variant="captionBold" numberOfLines={isClamped ? 1 : undefined}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="micro" isSecondary numberOfLines={isClamped ? 2 : undefined}>
            {detail}
          </AppText>
        ) : null}
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  text: { flex: 1 },
});
