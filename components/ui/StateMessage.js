import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import AppText from './AppText';
import Button from './Button';
import IconTile from './IconTile';
import useLayout from './useLayout';

/** An empty or error state, centred in the free space. `action` holds the props of a `Button`. */
export default function StateMessage({ icon, tone, title, message, action, children }) {
  const { isShort } = useLayout();
  return (
    <View style={[styles.container, isShort && styles.shortContainer]}>
      <IconTile icon={icon} tone={tone} size={isShort ? 48 : 72} />
      <AppText accessibilityRole="header" variant="figure" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText isSecondary align="center">
          {message}
        </AppText>
      ) : null}
      {action && <Button isCompact={isShort} style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  shortContainer: { maxWidth: 560, gap: spacing.sm, paddingVertical: spacing.xs },
  action: { minWidth: 200, marginTop: spacing.xs },
});
