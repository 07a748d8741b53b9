import anatomy from './anatomy.json';
import common from './common.json';
import explore from './explore.json';
import guide from './guide.json';
import history from './history.json';
import procedure from './procedure.json';
import quiz from './quiz.json';
import results from './results.json';
import scope from './scope.json';
import settings from './settings.json';
import shell from './shell.json';

export default {
  anatomy,
  common,
  explore,
  guide,
  history,
  procedure,
  quiz,
  results,
  scope,
  settings,
  shell,
};
