import Columns from '../ui/Columns';
import AirwayCard from './AirwayCard';
import AnaesthesiaCard from './AnaesthesiaCard';
import InspectionCard from './InspectionCard';
import SedationCard from './SedationCard';
import TimelineCard from './TimelineCard';
import VitalsCard from './VitalsCard';

export default function DebriefDetail({ run, review }) {
  return (
    <Columns needsWideColumns>
      <>
        <AirwayCard run={run} />
        <InspectionCard inspection={review.inspection} />
        <AnaesthesiaCard
          zones={review.zones}
          lidocaineMl={review.lidocaineMl}
          isScored={run.result !== null}
        />
      </>
      <>
        <SedationCard run={run} />
        <VitalsCard run={run} />
        <TimelineCard run={run} />
      </>
    </Columns>
  );
}
