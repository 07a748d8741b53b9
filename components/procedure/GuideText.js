import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { scopeColors } from '../../constants/theme';
import { useProcedure } from '../../store/StoreProvider';
import useAnatomyNames from '../anatomy/useAnatomyNames';
import useStatusStyle from '../scope/useStatusStyle';
import AppText from '../ui/AppText';
import useAnnouncement from '../ui/useAnnouncement';

function selectSentence({ instruction: { stepNumber, stepCount, key, params } }) {
  return { stepNumber, stepCount, key, nodeId: params.nodeId, zone: params.zone };
}

export default function GuideText() {
  const { t } = useTranslation();
  const { isStacked, messageProps } = useStatusStyle();
  const { getLabel, getZoneName } = useAnatomyNames();
  const { stepNumber, stepCount, key, nodeId, zone } = useProcedure(useShallow(selectSentence));
  const sentence = t(key, {
    node: nodeId && getLabel(nodeId),
    zone: zone && getZoneName(zone),
  });
  useAnnouncement(sentence, { isQueued: true });

  return (
    <AppText testID="guide-instruction" {...messageProps} color={scopeColors.primaryText}>
      <AppText variant={messageProps.variant} style={messageProps.style} isSecondary>
        {t('procedure.guideStep', { stepNumber, stepCount })}
        {isStacked ? '\n' : ' · '}
      </AppText>
      {sentence}
    </AppText>
  );
}
