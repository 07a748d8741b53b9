import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, scopeColors, typography } from '../../../constants/theme';
import AppText from '../../ui/AppText';
import TapArea from '../TapArea';
import Highlight from './Highlight';
import { wrapList } from './toolText';

const PADDING = 2;
const MIN_WIDTH_FOR_LARGE_TEXT = 104;
const DISABLED_ICON_OPACITY = 0.4;

function ToolButton({ tool, frame, isHighlighted, isScreenDisabled }) {
  const { icon, label, caption, onPress, onDisabledPress, testID } = tool;
  const { isDisabled = false, variant = 'default', accessibilityLabel, accessibilityHint } = tool;

  const textVariant = frame.width < MIN_WIDTH_FOR_LARGE_TEXT ? 'micro' : 'caption';
  const { fontSize } = typography[textVariant];
  const captionLines = wrapList(caption ?? '', fontSize, frame.width - 2 * PADDING);
  const textProps = { variant: textVariant, align: 'center', allowFontScaling: false };

  return (
    <TapArea
      aria-label={accessibilityLabel ?? [label, caption].filter(Boolean).join(', ')}
      accessibilityHint={accessibilityHint}
      onPress={onPress}
      isDisabled={isDisabled || isScreenDisabled}
      onDisabledPress={isScreenDisabled ? undefined : onDisabledPress}
      testID={testID}
      style={[styles.button, frame, styles[variant], isDisabled && styles.disabled]}
    >
      <View style={isDisabled && styles.disabledIcon}>{icon}</View>
      <AppText {...textProps} isSecondary={isDisabled}>
        {label}
      </AppText>
      {caption ? (
        <AppText
          {...textProps}
          color={isDisabled ? scopeColors.textSecondary : scopeColors.primaryText}
        >
          {captionLines.join('\n')}
        </AppText>
      ) : null}
      {isHighlighted && <Highlight borderRadius={radii.sm} controlTestID={testID} />}
    </TapArea>
  );
}

export default memo(ToolButton);

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: PADDING,
    borderRadius: radii.sm,
    backgroundColor: scopeColors.surface,
  },
  outline: {
    borderWidth: 1,
    borderColor: scopeColors.borderStrong,
    backgroundColor: scopeColors.background,
  },
  primary: { backgroundColor: scopeColors.primary },
  disabled: { backgroundColor: scopeColors.surfaceMuted },
  disabledIcon: { opacity: DISABLED_ICON_OPACITY },
});
