import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getNode, getRoute } from '../../airway/tree';
import { getSteeringHint } from '../../simulation/viewpoint';
import { useSettings } from '../../store/StoreProvider';
import useAnatomyNames from '../diagram/useAnatomyNames';
import Button from '../ui/Button';
import Pill from '../ui/Pill';
import BronchusHeading from './BronchusHeading';
import { isContinuation } from './bronchusGroups';
import { describeSteering } from './describeSteering';
import FactRow from './FactRow';
import PanelCard from './PanelCard';

const ROUTE_SEPARATOR = ' › ';

function getRouteFromTrachea(nodeId) {
  return getRoute(nodeId).filter(
    (node) => node.level === 'trachea' || (node.side !== 'C' && !isContinuation(node)),
  );
}

/** What to know about one bronchus: its names, its route, a landmark and how to steer in. */
export default function BronchusCard({ nodeId, hasLesion, onShowMe, onSteer }) {
  const { t } = useTranslation();
  const { getShortLabel, getLandmark } = useAnatomyNames();
  const operatorPosition = useSettings((settings) => settings.operatorPosition);
  const leverDirection = useSettings((settings) => settings.leverDirection);
  const hint = useMemo(
    () => getSteeringHint(nodeId, { operatorPosition }),
    [nodeId, operatorPosition],
  );
  const isBronchus = getNode(nodeId).side !== 'C';
  const route = getRouteFromTrachea(nodeId).map((node) => getShortLabel(node.id));

  const actions = (
    <>
      {isBronchus && (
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
        {hasLesion && <Pill tone="violet" label={t('explore.lesion')} />}
      </BronchusHeading>
      {isBronchus && (
        <FactRow
          icon="git-branch-outline"
          label={t('explore.card.route')}
          text={route.join(ROUTE_SEPARATOR)}
          testID="card-route"
        />
      )}
      <FactRow icon="eye-outline" label={t('explore.card.landmark')} text={getLandmark(nodeId)} />
      {nodeId !== 'CARINA' && (
        <FactRow
          icon="navigate-outline"
          label={t('explore.card.steering')}
          text={
            isBronchus ? describeSteering(t, hint, leverDirection) : t('explore.steering.cords')
          }
          testID="card-steering"
        />
      )}
    </PanelCard>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
