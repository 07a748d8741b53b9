import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { shadows, spacing, tones } from '../../constants/theme';
import { useStores } from '../../store/StoreProvider';
import IconButton from '../ui/IconButton';
import StorageMessage from './StorageMessage';

const DURATION_MS = 8000;
const MAX_WIDTH = 480;

/** A storage message that closes itself, since it covers part of the screen. */
export default function StorageToast({ kind, count, onClose }) {
  const { t } = useTranslation();
  const { clock } = useStores().dependencies;
  const [isVisible, setIsVisible] = useState(true);
  const title = t(`history.storage.${kind}.title`, { count });

  function closeToast() {
    setIsVisible(false);
    onClose?.();
  }
  const handleTimeout = useEffectEvent(closeToast);

  useEffect(() => {
    if (!isVisible) return undefined;
    AccessibilityInfo.announceForAccessibility(title);
    const timer = clock.setTimer(() => handleTimeout(), DURATION_MS);
    return () => clock.clearTimer(timer);
  }, [clock, isVisible, title]);

  if (!isVisible) return null;
  return (
    <StorageMessage kind={kind} count={count} testID="storage-notice" style={styles.toast}>
      <IconButton
        icon="close"
        color={tones.warning.text}
        accessibilityLabel={t('common.close')}
        onPress={closeToast}
        style={styles.closeButton}
      />
    </StorageMessage>
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    paddingVertical: spacing.sm,
    paddingRight: 0,
    boxShadow: shadows.panel,
  },
  closeButton: { marginLeft: -spacing.md, backgroundColor: 'transparent' },
});
