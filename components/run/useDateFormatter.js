import { useTranslation } from 'react-i18next';

import { useStores } from '../../store/StoreProvider';
import { formatDateTime } from '../../utils/format';

/** Returns a function that formats an ISO date in the current language, relative to today. */
export default function useDateFormatter() {
  const { i18n } = useTranslation();
  const { clock } = useStores().dependencies;
  return (isoDate) => formatDateTime(isoDate, i18n.language, clock.getEpochMs());
}
