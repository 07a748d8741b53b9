import { useTranslation } from 'react-i18next';

import { useStores } from '../../store/StoreProvider';
import { formatDateTime } from '../../utils/format';

/** Returns the difficulty and date of `run`, or undefined while there is no run. */
export default function useRunSubtitle(run) {
  const { t, i18n } = useTranslation();
  const { clock } = useStores().dependencies;
  if (!run) return undefined;
  return t('results.subtitle', {
    difficulty: t(`common.difficulty.${run.case.difficulty}`),
    date: formatDateTime(run.createdAt, i18n.language, clock.getEpochMs()),
  });
}
