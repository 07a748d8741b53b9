import { useTranslation } from 'react-i18next';

import useDateFormatter from './useDateFormatter';

/** Returns the difficulty and date of `run`, or undefined while there is no run. */
export default function useRunSubtitle(run) {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  if (!run) return undefined;
  return t('results.subtitle', {
    difficulty: t(`common.difficulty.${run.case.difficulty}`),
    date: formatDate(run.createdAt),
  });
}
