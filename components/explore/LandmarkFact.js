import { useTranslation } from 'react-i18next';

import useAnatomyNames from '../diagram/useAnatomyNames';
import FactRow from './FactRow';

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
