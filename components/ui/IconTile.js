import { StyleSheet, View } from 'react-native';

import { useTone } from './ColorScheme';
import Icon from './Icon';

export default function IconTile({ icon, tone, size = 40, style }) {
  const toneColors = useTone(tone);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: toneColors.tint },
        style,
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={toneColors.icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
