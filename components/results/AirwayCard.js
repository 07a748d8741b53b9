import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countSegments, SEGMENT_TOTAL } from '../../airway/tree';
import { filterEvents } from '../../simulation/events';
import AirwayDiagram, { DIAGRAM_ASPECT_RATIO } from '../diagram/AirwayDiagram';
import AirwayLegend from './AirwayLegend';
import ExplorationLinks from './ExplorationLinks';
import TitledCard from './TitledCard';
import useMeasuredSize from './useMeasuredSize';

const MAX_DIAGRAM_WIDTH = 300;

/** The airway diagram with what `run` visited, missed and touched, and where its lesion was. */
export default function AirwayCard({ run }) {
  const { t } = useTranslation();
  const [size, handleLayout] = useMeasuredSize();
  const counts = { visited: countSegments(run.visitedNodeIds), total: SEGMENT_TOTAL };
  const contactNodeIds = filterEvents(run.events, 'contact').map(({ nodeId }) => nodeId);

  return (
    <TitledCard title={t('results.airway.title')} caption={t('results.airway.caption', counts)}>
      <View testID="airway-diagram-box" style={styles.diagramBox} onLayout={handleLayout}>
        {size && (
          <AirwayDiagram
            width={size.width}
            colorBy="visited"
            visitedNodeIds={run.visitedNodeIds}
            contactNodeIds={contactNodeIds}
            lesionNodeId={run.case.lesionNodeId}
          />
        )}
      </View>
      <AirwayLegend />
      <ExplorationLinks run={run} />
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  diagramBox: {
    width: '100%',
    maxWidth: MAX_DIAGRAM_WIDTH,
    aspectRatio: DIAGRAM_ASPECT_RATIO,
    alignSelf: 'center',
  },
});
