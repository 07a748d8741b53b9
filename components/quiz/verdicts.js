const VERDICTS = {
  correct: { key: 'correct', icon: 'checkmark', tone: 'success' },
  wrong: { key: 'wrong', icon: 'close', tone: 'danger' },
  givenUp: { key: 'givenUp', icon: 'flag', tone: 'warning' },
};

/** Returns the translation key, icon and tone that present `answer`. */
export function getVerdict({ isCorrect, answerNodeId }) {
  if (isCorrect) return VERDICTS.correct;
  return answerNodeId ? VERDICTS.wrong : VERDICTS.givenUp;
}
