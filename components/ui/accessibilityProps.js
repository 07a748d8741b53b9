import { Platform } from 'react-native';

/**
 * Declares screen reader actions by their standard `names`. Android needs the declaration. iOS has
 * gestures for them, and would list each as a custom action under its untranslated name.
 */
export function declareStandardActions(...names) {
  return Platform.OS === 'ios' ? [] : names.map((name) => ({ name }));
}

/** Returns the props with which a screen reader's double tap calls `onActivate` on both platforms. */
export function createActivationProps(onActivate) {
  return {
    accessibilityActions: declareStandardActions('activate'),
    onAccessibilityAction: onActivate,
    onAccessibilityTap: onActivate,
  };
}
