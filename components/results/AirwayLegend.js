import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { lightColors, radii, tones } from '../../constants/theme';
import Legend from '../ui/Legend';

const SYMBOL_KEYS = ['visited', 'missed', 'contact', 'lesion'];

export default function AirwayLegend() {
  const { t } = useTranslation();
  const items = SYMBOL_KEYS.map((key) => ({
    label: t(`results.airway.${key}`),
    symbol: <View style={styles[key]} />,
  }));
  return <Legend items={items} />;
}

const styles = StyleSheet.create({
  visited: { width: 14, height: 6, borderRadius: radii.pill, backgroundColor: tones.success.solid },
  missed: {
    width: 14,
    height: 6,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: tones.neutral.solid,
    backgroundColor: lightColors.border,
  },
  contact: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: tones.danger.solid },
  lesion: {
    width: 8,
    height: 8,
    backgroundColor: tones.violet.solid,
    transform: [{ rotate: '45deg' }],
  },
});
