import { Pressable, StyleSheet } from 'react-native';

/** A `Pressable` with the app's pressed and disabled appearance. Its role defaults to button. */
export default function Touchable({ isDisabled = false, style, ...pressableProps }) {
  return (
    <Pressable
      accessibilityRole="button"
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.72 },
  disabled: { opacity: 0.45 },
});
