import { useTranslation } from 'react-i18next';

import { formatDuration } from '../../utils/format';
import useDateFormatter from '../run/useDateFormatter';

/** Returns the date of `summary` and its difficulty, time and contacts, in the current language. */
export default function useRunText(summary) {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  return {
    date: formatDate(summary.createdAt),
    details: [
      t(`common.difficulty.${summary.difficulty}`),
      formatDuration(summary.elapsedMs),
      t('history.contactCount', { count: summary.contactCount }),
    ].join(' · '),
  };
}
