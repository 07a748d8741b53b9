import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { lightColors, radii, spacing, tones } from '../../constants/theme';
import { useHaptics } from '../../store/StoreProvider';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';
import RunCard from './RunCard';

const DELETE_BUTTON_WIDTH = 84;
const OVERSHOOT_FRICTION = 8;

/** `onSwipe(swipeable)` lets the list close the row that was open before. */
function HistoryRow({ summary, isPersonalBest, onOpen, onDelete, onSwipe }) {
  const { t } = useTranslation();
  const haptics = useHaptics();
  const swipeableRef = useRef(null);
  const [isSwiped, setIsSwiped] = useState(false);

  function requestDeletion() {
    swipeableRef.current.close();
    haptics.playWarning();
    onDelete(summary);
  }

  function handleSwipeStart() {
    setIsSwiped(true);
    onSwipe(swipeableRef.current);
  }

  const renderDeleteButton = () => (
    <Touchable
      aria-hidden={!isSwiped}
      focusable={isSwiped}
      accessibilityLabel={t('common.delete')}
      testID="history-row-delete"
      onPress={requestDeletion}
      style={styles.deleteButton}
    >
      <Icon name="trash" color={lightColors.onPrimary} />
      <AppText variant="captionBold" color={lightColors.onPrimary}>
        {t('common.delete')}
      </AppText>
    </Touchable>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootFriction={OVERSHOOT_FRICTION}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={handleSwipeStart}
      onSwipeableClose={() => setIsSwiped(false)}
      containerStyle={styles.container}
    >
      <RunCard
        summary={summary}
        isPersonalBest={isPersonalBest}
        testID="history-row"
        accessibilityHint={t('history.row.hint')}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={requestDeletion}
        onLongPress={requestDeletion}
        onPress={() => onOpen(summary)}
      />
    </Swipeable>
  );
}

export default memo(HistoryRow);

const styles = StyleSheet.create({
  container: { marginBottom: spacing.sm, borderRadius: radii.md },
  deleteButton: {
    width: DELETE_BUTTON_WIDTH,
    marginLeft: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: tones.danger.text,
  },
});
