import { StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET, radii } from '../../constants/theme';
import { useColors } from './ColorScheme';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({ icon, color, style, ...touchableProps }) {
  const colors = useColors();
  return (
    <Touchable
      style={[styles.button, { backgroundColor: colors.control }, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={22} color={color ?? colors.controlIcon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
  },
});
