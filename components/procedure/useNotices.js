import { useTranslation } from 'react-i18next';

import { useProcedure } from '../../store/StoreProvider';
import useAnatomyNames from '../anatomy/useAnatomyNames';
import useCaseBrief from './useCaseBrief';

/** Returns the translated notices to show over the view: at most two, the newest last. */
export default function useNotices() {
  const { t } = useTranslation();
  const { getZoneName, getShortZoneName } = useAnatomyNames();
  const notices = useProcedure((state) => state.notices);
  const isOversedated = useProcedure((state) => state.readouts.isAdvanceBlocked);
  // An unguided case has the brief in its status line, where a guided one has the instruction.
  const isBriefDue = useProcedure(
    ({ session, readouts }) => session.isGuided && !readouts.isInsertionStarted,
  );
  const caseBrief = useCaseBrief();

  function translateKey(key, { zone, zones, ...params } = {}) {
    return t(`procedure.notices.${key}`, {
      ...params,
      zone: zone && getZoneName(zone),
      zones: zones
        ?.map(zones.length > 1 ? getShortZoneName : getZoneName)
        .join(t('common.listSeparator')),
    });
  }

  const translatedNotices = notices.map(({ expiresAtMs, key, params, hasDetail, icon, tone }) => ({
    id: `${key}-${expiresAtMs}`,
    testID: 'notice',
    title: translateKey(key, params),
    detail: hasDetail && translateKey(`${key}Detail`, params),
    icon,
    tone,
  }));

  if (isOversedated) {
    const alert = {
      id: 'oversedation',
      testID: 'oversedation-alert',
      title: t('procedure.oversedation.title'),
      detail: t('procedure.oversedation.advice'),
      icon: 'warning',
      tone: 'danger',
      isAlert: true,
    };
    return [alert, ...translatedNotices.slice(-1)];
  }
  if (isBriefDue && notices.length === 0) {
    return [
      {
        id: 'brief',
        testID: 'case-brief',
        title: caseBrief,
        icon: 'document-text',
        tone: 'neutral',
      },
    ];
  }
  return translatedNotices;
}
