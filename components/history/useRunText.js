import { useTranslation } from 'react-i18next';

import { useStores } from '../../store/StoreProvider';
import { formatDateTime, formatDuration } from '../../utils/format';

/** Returns the date of `summary` and its difficulty, time and contacts, in the current language. */
export default function useRunText(summary) {
  const { t, i18n } = useTranslation();
  const { clock } = useStores().dependencies;
  return {
    date: formatDateTime(summary.createdAt, i18n.language, clock.getEpochMs()),
    details: [
      t(`common.difficulty.${summary.difficulty}`),
      formatDuration(summary.elapsedMs),
      t('history.contactCount', { count: summary.contactCount }),
    ].join(' · '),
  };
}
