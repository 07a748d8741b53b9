import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { tones } from '../../constants/theme';
import { useProcedure } from '../../store/StoreProvider';
import useAnatomyNames from '../anatomy/useAnatomyNames';
import ToolIcon from '../scope/ToolIcon';
import useLayout from '../ui/useLayout';

const ICON_SIZES = { phone: 18, tablet: 20 };

/** Returns the descriptors of the tool rail for `ScopeLayout`. */
export default function useProcedureTools({ onEndExamPress }) {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { getZoneName, getShortZoneName } = useAnatomyNames();
  const applyTool = useProcedure((state) => state.applyTool);
  const explainRefusal = useProcedure((state) => state.explainRefusal);
  const isInsertionStarted = useProcedure(({ readouts }) => readouts.isInsertionStarted);
  const sprayZones = useProcedure(({ readouts }) => readouts.sprayZones);
  const canDose = useProcedure(({ readouts }) => readouts.canDose);
  const canBiopsy = useProcedure(({ readouts }) => readouts.canBiopsy);

  return useMemo(() => {
    const listSprayZones = (getName) => sprayZones.map(getName).join(t('common.listSeparator'));
    const createTool = (key, tone, options) => ({
      key,
      testID: `${key === 'endExam' ? 'end-exam' : key}-button`,
      label: t(`procedure.tools.${key}`),
      icon: (
        <ToolIcon
          name={key}
          size={isTablet ? ICON_SIZES.tablet : ICON_SIZES.phone}
          color={tones[tone].onDark}
        />
      ),
      onPress: () => applyTool(key),
      ...options,
    });

    return [
      createTool('spray', 'info', {
        captionLineCount: 2,
        ...(isInsertionStarted
          ? {
              caption: listSprayZones(getShortZoneName),
              accessibilityLabel: `${t('procedure.tools.spray')}: ${listSprayZones(getZoneName)}`,
            }
          : { label: t('procedure.tools.sprayThroat') }),
      }),
      createTool('midazolam', 'violet', {
        caption: t('procedure.tools.midazolamDose'),
        captionLineCount: 1,
        isDisabled: !canDose,
        onDisabledPress: () => explainRefusal('doseLocked'),
      }),
      createTool('forceps', 'warning', {
        isDisabled: !canBiopsy,
        onDisabledPress: () => explainRefusal('forcepsUnavailable'),
      }),
      createTool('suction', 'success'),
      createTool('endExam', 'danger', { variant: 'outline', onPress: onEndExamPress }),
    ];
  }, [
    applyTool,
    canBiopsy,
    canDose,
    explainRefusal,
    getShortZoneName,
    getZoneName,
    isInsertionStarted,
    isTablet,
    onEndExamPress,
    sprayZones,
    t,
  ]);
}
