import { StyleSheet, View } from 'react-native';

import { scopeColors, spacing } from '../../../constants/theme';
import AppText from '../../ui/AppText';
import Icon from '../../ui/Icon';
import { HIGHLIGHT_COLOR } from './Highlight';

const ICON_SIZE = 18;

/** Names one end of the pad. Its chevron becomes an arrow when the guide asks for that direction. */
export default function PadEndLabel({ text, isTop, isHinted }) {
  const color = isHinted ? HIGHLIGHT_COLOR : scopeColors.textSecondary;
  return (
    <View style={[styles.label, isTop ? styles.top : styles.bottom]}>
      <Icon
        name={`${isHinted ? 'arrow' : 'chevron'}-${isTop ? 'up' : 'down'}${isHinted ? '-circle' : ''}`}
        size={ICON_SIZE}
        color={color}
      />
      <AppText variant={isHinted ? 'microBold' : 'micro'} color={color} allowFontScaling={false}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', alignItems: 'center' },
  top: { top: spacing.xs },
  bottom: { bottom: spacing.xs, flexDirection: 'column-reverse' },
});
