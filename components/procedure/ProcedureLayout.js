import { useProcedure, useSettings } from '../../store/StoreProvider';
import ScopeLayout from '../scope/ScopeLayout';
import ProcedureHeader from './ProcedureHeader';
import ProcedureMap from './ProcedureMap';
import ProcedureStatus from './ProcedureStatus';
import ProcedureView from './ProcedureView';
import useProcedureTools from './useProcedureTools';
import useSteeringHint from './useSteeringHint';

// Each slot subscribes to its own values. Constant elements keep them out of this component's renders.
const HEADER = <ProcedureHeader />;
const STATUS = <ProcedureStatus />;
const MAP = <ProcedureMap />;
const renderView = (size) => <ProcedureView size={size} />;

export default function ProcedureLayout({ onEndExamPress }) {
  const showMiniMap = useSettings((state) => state.showMiniMap);
  const channel = useProcedure((state) => state.channel);
  const isPaused = useProcedure((state) => state.isPaused);
  const explainRefusal = useProcedure((state) => state.explainRefusal);
  const guideControl = useProcedure((state) => state.instruction?.control);
  const canWait = useProcedure(({ readouts }) => readouts.canWait);
  const isAdvanceBlocked = useProcedure(({ readouts }) => readouts.isAdvanceBlocked);
  const tools = useProcedureTools({ onEndExamPress });
  const steeringHint = useSteeringHint();

  return (
    <ScopeLayout
      channel={channel}
      header={HEADER}
      renderView={renderView}
      status={STATUS}
      map={showMiniMap || canWait ? MAP : null}
      tools={tools}
      highlightedControl={guideControl}
      steeringHint={steeringHint}
      isAdvanceDisabled={isAdvanceBlocked}
      onAdvanceRefused={() => explainRefusal('advanceBlocked')}
      isDisabled={isPaused}
    />
  );
}
