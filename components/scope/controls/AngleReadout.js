import { StyleSheet, TextInput, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';

import { typography } from '../../../constants/theme';

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

/**
 * Shows the shared value `angleDeg` in signed whole degrees. It is a read-only TextInput because
 * that is the only text that Reanimated can change without a React commit.
 */
export default function AngleReadout({ angleDeg, variant, color, testID }) {
  const animatedProps = useAnimatedProps(() => {
    const roundedDeg = Math.round(angleDeg.get());
    const text = `${roundedDeg > 0 ? '+' : ''}${roundedDeg}°`;
    return { text, defaultValue: text };
  });
  const { fontFamily, fontSize, lineHeight } = typography[variant];

  return (
    <View style={styles.frame}>
      <AnimatedTextInput
        aria-hidden
        readOnly
        tabIndex={-1}
        allowFontScaling={false}
        underlineColorAndroid="transparent"
        animatedProps={animatedProps}
        testID={testID}
        style={[styles.readout, { color, fontFamily, fontSize, height: lineHeight }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Android ignores pointerEvents on a TextInput, which cancels every gesture when it is touched.
  frame: { pointerEvents: 'none' },
  readout: { width: '100%', padding: 0, textAlign: 'center', includeFontPadding: false },
});
