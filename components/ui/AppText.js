import { StyleSheet, Text } from 'react-native';

import { typography } from '../../constants/theme';
import { useColors, useScheme, useTone } from './ColorScheme';

// Scope screens do not scroll, so their text grows less with the system text size.
const MAX_FONT_SCALES = { light: 1.6, scope: 1.3 };

export default function AppText({
  variant = 'body',
  color,
  tone,
  isSecondary = false,
  align,
  style,
  ...textProps
}) {
  const scheme = useScheme();
  const colors = useColors();
  const toneColors = useTone(tone);
  const schemeColor = isSecondary ? colors.textSecondary : colors.text;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[scheme]}
      style={[
        styles.text,
        typography[variant],
        { color: color ?? (tone ? toneColors.text : schemeColor), textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // Android would otherwise pad each line to the font's tallest glyph.
  text: { includeFontPadding: false },
});
