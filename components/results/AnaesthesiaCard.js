import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import useAnatomyNames from '../anatomy/useAnatomyNames';
import AppText from '../ui/AppText';
import Pill from '../ui/Pill';
import DividedRow from './DividedRow';
import TitledCard from './TitledCard';

const STATUS_APPEARANCES = {
  before: { tone: 'success', icon: 'checkmark' },
  late: { tone: 'warning', icon: 'time' },
  none: { tone: 'danger', icon: 'close' },
  notEntered: { tone: 'neutral' },
};

function ZoneRow({ zone, status, wastedSprayCount, pointsLost, isScored }) {
  const { t } = useTranslation();
  const { getZoneName } = useAnatomyNames();
  return (
    <DividedRow testID={`zone-${zone}`}>
      <View style={styles.name}>
        <AppText variant="caption" isSecondary={status === 'notEntered'}>
          {getZoneName(zone)}
        </AppText>
        {wastedSprayCount > 0 && (
          <AppText variant="microBold" tone="warning">
            {t('results.anaesthesia.wasted', { count: wastedSprayCount })}
          </AppText>
        )}
      </View>
      {isScored && pointsLost > 0 && (
        <AppText variant="captionBold" tone="danger">
          {t('results.anaesthesia.pointsLost', { points: pointsLost })}
        </AppText>
      )}
      <Pill
        {...STATUS_APPEARANCES[status]}
        style={styles.status}
        label={t(`results.anaesthesia.statuses.${status}`)}
      />
    </DividedRow>
  );
}

/** When each zone was sprayed and, if `isScored`, the points that it cost. */
export default function AnaesthesiaCard({ zones, lidocaineMl, isScored }) {
  const { t } = useTranslation();
  const isNothingEntered = zones.every(({ status }) => status === 'notEntered');
  return (
    <TitledCard
      title={t('results.anaesthesia.title')}
      caption={isScored && isNothingEntered && t('results.anaesthesia.nothingEntered')}
      accessory={
        <Pill tone="info" label={t('results.anaesthesia.total', { value: lidocaineMl })} />
      }
    >
      <View>
        {zones.map((zoneReview) => (
          <ZoneRow key={zoneReview.zone} {...zoneReview} isScored={isScored} />
        ))}
      </View>
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  status: { minWidth: 98, justifyContent: 'center' },
});
