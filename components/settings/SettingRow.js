import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, spacing } from '../../constants/theme';
import IconTile from '../ui/IconTile';
import LabelBlock from '../ui/LabelBlock';

/** An icon and a label, with `accessory` beside them and `children` below. */
export default function SettingRow({ icon, tone, label, description, accessory, children }) {
  return (
    <View style={styles.setting}>
      <View style={styles.heading}>
        <IconTile icon={icon} tone={tone} />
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
