import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useColors, useTone } from './ColorScheme';
import Touchable from './Touchable';

/** A rounded surface. `tone` tints it, and `onPress` makes it a button. */
export default function Card({ tone, style, ...viewProps }) {
  const colors = useColors();
  const { tint } = useTone(tone);
  const Container = viewProps.onPress ? Touchable : View;
  const surface = tone
    ? { backgroundColor: tint, borderColor: 'transparent' }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return <Container style={[styles.card, surface, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.md, borderWidth: 1 },
});
