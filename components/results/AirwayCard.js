import { useTranslation } from 'react-i18next';

import { countSegments, SEGMENT_TOTAL } from '../../airway/tree';
import { filterEvents } from '../../simulation/events';
import FittedDiagram from '../diagram/FittedDiagram';
import AirwayLegend from './AirwayLegend';
import ExplorationLinks from './ExplorationLinks';
import TitledCard from './TitledCard';

const MAX_DIAGRAM_HEIGHT = 320;

/** The airway diagram with what `run` visited, missed and touched, and where its lesion was. */
export default function AirwayCard({ run }) {
  const { t } = useTranslation();
  const counts = { visited: countSegments(run.visitedNodeIds), total: SEGMENT_TOTAL };
  return (
    <TitledCard title={t('results.airway.title')} caption={t('results.airway.caption', counts)}>
      <FittedDiagram
        maxHeight={MAX_DIAGRAM_HEIGHT}
        colorBy="visited"
        visitedNodeIds={run.visitedNodeIds}
        contactNodeIds={filterEvents(run.events, 'contact').map(({ nodeId }) => nodeId)}
        lesionNodeId={run.case.lesionNodeId}
      />
      <AirwayLegend />
      <ExplorationLinks run={run} />
    </TitledCard>
  );
}
