import { useTranslation } from 'react-i18next';

import { getRoute, isBronchus, isContinuation } from '../../airway/tree';
import FactRow from './FactRow';
import useAnatomyNames from './useAnatomyNames';

const ROUTE_SEPARATOR = ' › ';

function getRouteFromTrachea(nodeId) {
  return getRoute(nodeId).filter(
    (node) => node.level === 'trachea' || (isBronchus(node.id) && !isContinuation(node)),
  );
}

export default function RouteFact({ nodeId }) {
  const { t } = useTranslation();
  const { getShortLabel } = useAnatomyNames();
  const names = getRouteFromTrachea(nodeId).map((node) => getShortLabel(node.id));
  return (
    <FactRow
      icon="git-branch-outline"
      label={t('explore.card.route')}
      text={names.join(ROUTE_SEPARATOR)}
      testID="card-route"
    />
  );
}
