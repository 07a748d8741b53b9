import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isBronchus } from '../../airway/tree';
import { getSteeringHint } from '../../simulation/viewpoint';
import { useSettings } from '../../store/StoreProvider';
import BronchusHeading from '../anatomy/BronchusHeading';
import FactRow from '../anatomy/FactRow';
import LandmarkFact from '../anatomy/LandmarkFact';
import LocationFigure from '../anatomy/LocationFigure';
import RouteFact from '../anatomy/RouteFact';
import PanelCard from '../scope/PanelCard';
import Button from '../ui/Button';
import Pill from '../ui/Pill';
import { describeSteering } from './describeSteering';

/** What to know about one bronchus: its names, its route, a landmark and how to steer in. */
export default function BronchusCard({ nodeId, hasLesion, onShowMe, onSteer }) {
  const { t } = useTranslation();
  const operatorPosition = useSettings((settings) => settings.operatorPosition);
  const leverDirection = useSettings((settings) => settings.leverDirection);
  const hint = useMemo(
    () => getSteeringHint(nodeId, { operatorPosition }),
    [nodeId, operatorPosition],
  );

  const actions = (
    <>
      {isBronchus(nodeId) && (
        <Button
          isCompact
          variant="secondary"
          icon="play"
          label={t('explore.showMe')}
          testID="card-show-me-button"
          onPress={onShowMe}
          style={styles.action}
        />
      )}
      <Button
        isCompact
        icon="navigate"
        label={t('explore.steer')}
        testID="card-steer-button"
        onPress={onSteer}
        style={styles.action}
      />
    </>
  );

  return (
    <PanelCard testID="bronchus-card" actions={actions}>
      <BronchusHeading nodeId={nodeId}>
        {hasLesion && <Pill tone="violet" label={t('scope.labels.lesion')} />}
      </BronchusHeading>
      {isBronchus(nodeId) && <RouteFact nodeId={nodeId} />}
      <LandmarkFact nodeId={nodeId} />
      {nodeId !== 'CARINA' && (
        <FactRow
          icon="navigate-outline"
          label={t('explore.card.steering')}
          text={
            isBronchus(nodeId)
              ? describeSteering(t, hint, leverDirection)
              : t('explore.steering.cords')
          }
          testID="card-steering"
        />
      )}
      <LocationFigure nodeId={nodeId} />
    </PanelCard>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
