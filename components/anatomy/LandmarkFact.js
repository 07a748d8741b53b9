import { useTranslation } from 'react-i18next';

import FactRow from './FactRow';
import useAnatomyNames from './useAnatomyNames';

export default function LandmarkFact({ nodeId }) {
  const { t } = useTranslation();
  const { getLandmark } = useAnatomyNames();
  return (
    <FactRow
      icon="eye-outline"
      label={t('explore.card.landmark')}
      text={getLandmark(nodeId)}
      testID="card-landmark"
    />
  );
}
