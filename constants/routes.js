export const ROUTES = {
  title: 'Title',
  caseSetup: 'CaseSetup',
  procedure: 'Procedure',
  tutorial: 'Tutorial',
  results: 'Results',
  replay: 'Replay',
  exploration: 'Exploration',
  compare: 'Compare',
  quizSetup: 'QuizSetup',
  quizRound: 'QuizRound',
  history: 'History',
  settings: 'Settings',
};
