import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getNodeLabel } from '../../airway/tree';

/** Returns name look-ups for airway nodes and anaesthesia zones in the current language. */
export default function useAnatomyNames() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  return useMemo(
    () => ({
      getLabel: (nodeId) => getNodeLabel(nodeId, language),
      getShortLabel: (nodeId) => t(`anatomy.nodes.${nodeId}.short`),
      getAnatomicalName: (nodeId) => t(`anatomy.nodes.${nodeId}.name`),
      getLandmark: (nodeId) => t(`anatomy.nodes.${nodeId}.landmark`),
      getZoneName: (zone) => t(`anatomy.zones.${zone}`),
      getShortZoneName: (zone) => t(`anatomy.zonesShort.${zone}`),
    }),
    [t, language],
  );
}
