import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';

/** A card under a heading, with an optional `accessory` beside it and `caption` below it. */
export default function TitledCard({ title, accessory, caption, children, ...cardProps }) {
  return (
    <Card {...cardProps}>
      <View>
        <View style={styles.header}>
          <AppText accessibilityRole="header" variant="heading">
            {title}
          </AppText>
          {accessory}
        </View>
        {caption ? (
          <AppText variant="caption" isSecondary style={styles.caption}>
            {caption}
          </AppText>
        ) : null}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  caption: { marginTop: spacing.xs },
});
