import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_COUGH, SEVERE_COUGH } from '../../simulation/cough';
import { SAFE_SPO2 } from '../../simulation/oxygenSaturation';
import { MAX_SEDATION_GAUGE } from '../../simulation/sedation';
import { formatSeconds } from '../../utils/format';
import useLayout from '../ui/useLayout';
import ReadoutCell from './ReadoutCell';

const NORMAL_SPO2 = 95;

function getSpo2Tone(spo2) {
  if (spo2 < SAFE_SPO2) return 'danger';
  return spo2 < NORMAL_SPO2 ? 'warning' : 'info';
}

function getSize({ isTablet, isCompact }) {
  if (isTablet) return 'large';
  return isCompact ? 'compact' : 'regular';
}

/** The timer, contact counter, cough meter, sedation gauge and SpO₂, filling the width of a row. */
export default function ReadoutBar({
  elapsedSeconds,
  contactCount,
  cough,
  sedationGauge,
  sedationLevel,
  spo2,
}) {
  const { t } = useTranslation();
  const size = getSize(useLayout());
  return (
    <View style={styles.row}>
      <ReadoutCell
        testID="elapsed-time"
        label={t('procedure.readouts.time')}
        value={formatSeconds(elapsedSeconds)}
        flex={1.15}
        size={size}
      />
      <ReadoutCell
        testID="contact-count"
        label={t('procedure.readouts.contacts')}
        value={contactCount}
        size={size}
      />
      <ReadoutCell
        testID="cough-level"
        label={t('procedure.readouts.cough')}
        value={cough}
        tone={cough >= SEVERE_COUGH ? 'danger' : 'warning'}
        fraction={cough / MAX_COUGH}
        flex={0.9}
        size={size}
      />
      <ReadoutCell
        testID="sedation-level"
        label={t('procedure.readouts.sedation')}
        value={sedationGauge}
        unit={`/${MAX_SEDATION_GAUGE}`}
        tone="violet"
        fraction={sedationLevel / MAX_SEDATION_GAUGE}
        size={size}
      />
      <ReadoutCell
        testID="spo2-level"
        label={t('procedure.readouts.spo2')}
        value={spo2}
        unit="%"
        tone={getSpo2Tone(spo2)}
        flex={0.9}
        size={size}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center' },
});
