import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, spacing } from '../../constants/theme';
import IconTile from '../ui/IconTile';
import LabelBlock from '../ui/LabelBlock';
import useLayout from '../ui/useLayout';

/** A label with `accessory` beside it and `children` below. Small phones omit the icon. */
export default function SettingRow({ icon, tone, label, description, accessory, children }) {
  const { isCompact } = useLayout();
  return (
    <View style={styles.setting}>
      <View style={styles.heading}>
        {!isCompact && <IconTile icon={icon} tone={tone} />}
        <LabelBlock label={label} description={description} />
        {accessory}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  setting: { gap: spacing.sm },
  heading: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
