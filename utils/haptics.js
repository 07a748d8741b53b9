import * as Haptics from 'expo-haptics';

/** Feedback is optional, so a device that rejects the request is not an error. */
function ignoreRejection(request) {
  request.catch(() => {});
}

export const deviceHaptics = {
  playContact: () => ignoreRejection(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy)),
  playSelection: () => ignoreRejection(Haptics.selectionAsync()),
  playSuccess: () =>
    ignoreRejection(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  playWarning: () =>
    ignoreRejection(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning)),
};
