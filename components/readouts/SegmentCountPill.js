import { useTranslation } from 'react-i18next';

import { SEGMENT_TOTAL } from '../../airway/tree';
import Pill from '../ui/Pill';

export default function SegmentCountPill({ visitedCount, ...pillProps }) {
  const { t } = useTranslation();
  return (
    <Pill
      accessible
      accessibilityLabel={t('procedure.location.segments', {
        visited: visitedCount,
        total: SEGMENT_TOTAL,
      })}
      label={`${visitedCount}/${SEGMENT_TOTAL}`}
      tone={visitedCount === SEGMENT_TOTAL ? 'success' : 'neutral'}
      {...pillProps}
    />
  );
}
