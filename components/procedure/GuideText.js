import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { scopeColors } from '../../constants/theme';
import { useProcedure } from '../../store/StoreProvider';
import useAnatomyNames from '../diagram/useAnatomyNames';
import AppText from '../ui/AppText';
import useAnnouncement from './useAnnouncement';

function selectSentence({ instruction: { stepNumber, stepCount, key, params } }) {
  return { stepNumber, stepCount, key, nodeId: params.nodeId, zone: params.zone };
}

export default function GuideText({ variant }) {
  const { t } = useTranslation();
  const { getLabel, getZoneName } = useAnatomyNames();
  const { stepNumber, stepCount, key, nodeId, zone } = useProcedure(useShallow(selectSentence));
  const sentence = t(key, {
    node: nodeId && getLabel(nodeId),
    zone: zone && getZoneName(zone),
  });
  useAnnouncement(sentence);

  return (
    <AppText testID="guide-instruction" variant={variant} color={scopeColors.primaryText}>
      <AppText variant={variant} isSecondary>
        {`${t('procedure.guideStep', { stepNumber, stepCount })} · `}
      </AppText>
      {sentence}
    </AppText>
  );
}
