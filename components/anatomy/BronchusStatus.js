import { StyleSheet, View } from 'react-native';

import { scopeColors } from '../../constants/theme';
import useScopeLayout from '../scope/useScopeLayout';
import AppText from '../ui/AppText';
import useAnnouncement from '../ui/useAnnouncement';
import BronchusHeading from './BronchusHeading';

/** A longer message fits the smallest phones only in the smallest type. */
const MAX_COMPACT_CAPTION_LENGTH = 60;

/** Fills the status slot of a `ScopeLayout` with a node's names and one `message`. */
export default function BronchusStatus({ nodeId, message }) {
  const { isTablet, isCompact } = useScopeLayout();
  useAnnouncement(message);
  const phoneVariant =
    isCompact && message.length > MAX_COMPACT_CAPTION_LENGTH ? 'micro' : 'caption';
  return (
    <View style={styles.status}>
      <BronchusHeading nodeId={nodeId} />
      <AppText
        testID="status-message"
        variant={isTablet ? 'body' : phoneVariant}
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
