import { useTranslation } from 'react-i18next';

import { selectPersonalBest } from '../../store/historySelectors';
import { useHistory } from '../../store/StoreProvider';

/** Returns a line such as "12 runs · best 88", or null while the history is empty. */
export default function useHistoryCaption() {
  const { t } = useTranslation();
  const runCount = useHistory((state) => state.summaries.length);
  const best = useHistory((state) => selectPersonalBest(state)?.total ?? null);
  if (runCount === 0) return null;
  const runs = t('history.runCount', { count: runCount });
  return best === null ? runs : t('shell.title.runCountWithBest', { runs, best });
}
