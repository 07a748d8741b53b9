import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import Card from './Card';
import { useColors } from './ColorScheme';
import Icon from './Icon';
import IconTile from './IconTile';
import LabelBlock from './LabelBlock';
import OctagonImage from './OctagonImage';
import useChoiceHandler from './useChoiceHandler';

/** One choice of a radio group, led by an `image` source or an `icon` name. */
export default function OptionCard({
  title,
  description,
  image,
  imageSize = 68,
  isImageAbove = false,
  icon,
  tone,
  isSelected,
  onPress,
  style,
  ...touchableProps
}) {
  const colors = useColors();
  const handleChoice = useChoiceHandler(isSelected, () => onPress());
  return (
    <Card
      accessibilityRole="radio"
      accessibilityLabel={title}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={() => handleChoice(true)}
      style={[
        styles.card,
        isImageAbove && styles.column,
        isSelected && { borderColor: colors.primaryText },
        style,
      ]}
      {...touchableProps}
    >
      {image && <OctagonImage source={image} size={imageSize} />}
      <View style={[styles.row, isImageAbove ? styles.rowBelow : styles.rowBeside]}>
        {icon && <IconTile icon={icon} tone={tone} />}
        <LabelBlock label={title} description={description} variant="heading" />
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? colors.primaryText : colors.controlOff}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md, borderWidth: 2 },
  column: { flexDirection: 'column' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rowBeside: { flex: 1 },
  rowBelow: { alignSelf: 'stretch' },
});
