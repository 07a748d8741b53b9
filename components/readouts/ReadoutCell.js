import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../ui/AppText';
import { useTone } from '../ui/ColorScheme';
import ProgressBar from '../ui/ProgressBar';

const BAR_HEIGHT = 4;
const VARIANTS = {
  compact: { label: 'micro', value: 'heading', unit: 'microBold' },
  regular: { label: 'micro', value: 'figure', unit: 'captionBold' },
  large: { label: 'caption', value: 'title', unit: 'label' },
};

/** One figure of the top bar. Its width is fixed by `flex`, so changing digits shift nothing. */
function ReadoutCell({ label, value, unit = '', tone, fraction, size, flex = 1, testID }) {
  const variants = VARIANTS[size];
  const { text: toneColor } = useTone(tone);
  return (
    <View
      accessible
      accessibilityLabel={`${label} ${value}${unit}`}
      style={[styles.cell, { flex }]}
    >
      <AppText variant={variants.label} isSecondary allowFontScaling={false} numberOfLines={1}>
        {label}
      </AppText>
      <View style={styles.figure}>
        <AppText variant={variants.value} tone={tone} allowFontScaling={false} testID={testID}>
          {value}
        </AppText>
        {unit ? (
          <AppText variant={variants.unit} tone={tone} allowFontScaling={false}>
            {unit}
          </AppText>
        ) : null}
      </View>
      <View style={styles.bar}>
        {fraction !== undefined && (
          <ProgressBar fraction={fraction} color={toneColor} height={BAR_HEIGHT} />
        )}
      </View>
    </View>
  );
}

export default memo(ReadoutCell);

const styles = StyleSheet.create({
  cell: { alignItems: 'center' },
  figure: { flexDirection: 'row', alignItems: 'baseline' },
  bar: { width: '72%', maxWidth: 64, height: BAR_HEIGHT },
});
