/** The settings with which the app opens on Title and starts a case without a prompt. */
export const RETURNING_LEARNER_SETTINGS = { disclaimerAccepted: true, tutorialSeen: true };
