import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { lightColors } from '../../constants/theme';
import Card from '../ui/Card';
import Section from '../ui/Section';

/** A titled card with a separator between its children. */
export default function SettingsGroup({ title, children }) {
  return (
    <Section title={title}>
      <Card>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <View style={styles.separator} />}
            {child}
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  separator: { height: 1, backgroundColor: lightColors.border },
});
