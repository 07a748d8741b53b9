import { StyleSheet, View } from 'react-native';

import { scopeColors } from '../../constants/theme';
import useScopeLayout from '../scope/useScopeLayout';
import AppText from '../ui/AppText';
import BronchusHeading from './BronchusHeading';

/** Fills the status slot of a `ScopeLayout` with a node's names and one `message`. */
export default function ScopeStatus({ nodeId, message }) {
  const { isTablet } = useScopeLayout();
  return (
    <View style={styles.status}>
      <BronchusHeading nodeId={nodeId} />
      <AppText
        testID="status-message"
        accessibilityLiveRegion="polite"
        variant={isTablet ? 'body' : 'caption'}
        color={scopeColors.primaryText}
        maxFontSizeMultiplier={1}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1, justifyContent: 'center' },
});
