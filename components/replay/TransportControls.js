import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { MIN_TOUCH_TARGET, radii, scopeColors, spacing } from '../../constants/theme';
import { MS_PER_SECOND } from '../../utils/units';
import AppText from '../ui/AppText';
import IconButton from '../ui/IconButton';
import Touchable from '../ui/Touchable';

const SKIP_BACK_SECONDS = 5;
const PLAY_BUTTON_ICONS = { play: 'play', pause: 'pause', restart: 'refresh' };

function selectPlayAction({ isPlaying, isAtEnd }) {
  if (isPlaying) return 'pause';
  return isAtEnd ? 'restart' : 'play';
}

function TextButton({ label, style, ...touchableProps }) {
  return (
    <Touchable style={[styles.textButton, style]} {...touchableProps}>
      <AppText variant="captionBold" allowFontScaling={false}>
        {label}
      </AppText>
    </Touchable>
  );
}

export default function TransportControls({ store, height }) {
  const { t } = useTranslation();
  const playAction = useStore(store, selectPlayAction);
  const speed = useStore(store, (state) => state.speed);
  const { play, pause, skip, seekPreviousEvent, seekNextEvent, cycleSpeed } = store.getState();
  const buttonStyle = [styles.button, { height }];

  return (
    <View style={styles.row}>
      <TextButton
        label={t('results.replay.skipBackShort', { seconds: SKIP_BACK_SECONDS })}
        accessibilityLabel={t('results.replay.skipBack', { seconds: SKIP_BACK_SECONDS })}
        style={buttonStyle}
        onPress={() => skip(-SKIP_BACK_SECONDS * MS_PER_SECOND)}
      />
      <IconButton
        icon="play-skip-back"
        accessibilityLabel={t('results.replay.previousEvent')}
        style={buttonStyle}
        onPress={seekPreviousEvent}
      />
      <IconButton
        icon={PLAY_BUTTON_ICONS[playAction]}
        accessibilityLabel={t(`results.replay.${playAction}`)}
        testID="replay-play-button"
        style={[buttonStyle, styles.playButton]}
        onPress={playAction === 'pause' ? pause : play}
      />
      <IconButton
        icon="play-skip-forward"
        accessibilityLabel={t('results.replay.nextEvent')}
        style={buttonStyle}
        onPress={seekNextEvent}
      />
      <TextButton
        label={t('results.replay.speedShort', { speed })}
        accessibilityLabel={t('results.replay.speed', { speed })}
        testID="replay-speed-button"
        style={buttonStyle}
        onPress={cycleSpeed}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, minWidth: MIN_TOUCH_TARGET },
  playButton: { flex: 1.6, backgroundColor: scopeColors.primary },
  textButton: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: scopeColors.control,
  },
});
