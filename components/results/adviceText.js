import { formatDuration } from '../../utils/format';

const MAX_FULL_ZONE_NAMES = 3;

const SAFETY = { icon: 'pulse', tone: 'danger' };
const ANAESTHESIA = { icon: 'water', tone: 'info' };
const STEERING = { icon: 'locate', tone: 'warning' };
const INSPECTION = { icon: 'git-branch', tone: 'primary' };
const BIOPSY = { icon: 'search', tone: 'violet' };

const APPEARANCES = {
  oversedation: SAFETY,
  deepSedation: SAFETY,
  noSedation: SAFETY,
  insertedBeforeSedation: SAFETY,
  severeCough: SAFETY,
  unsprayedZones: ANAESTHESIA,
  frequentContacts: STEERING,
  endedEarly: INSPECTION,
  missedSegments: INSPECTION,
  lesionNotFound: BIOPSY,
  noBiopsy: BIOPSY,
  biopsyTooFar: BIOPSY,
  biopsyOffTarget: BIOPSY,
  wastedSpray: ANAESTHESIA,
  affectedSideFirst: INSPECTION,
  unorderedInspection: INSPECTION,
  fewContacts: STEERING,
  slowExam: { icon: 'timer', tone: 'primary' },
};

/** Adds the display form of each id and duration in a finding's `params`. */
function translateParams(params, t, names) {
  const { nodeId, nodeIds, zones, side, elapsedMs } = params;
  const separator = t('common.listSeparator');
  const getZoneName =
    zones?.length > MAX_FULL_ZONE_NAMES ? names.getShortZoneName : names.getZoneName;
  return {
    ...params,
    context: nodeId === null ? 'scattered' : undefined,
    node: nodeId && names.getLabel(nodeId),
    nodes: nodeIds?.map(names.getLabel).join(separator),
    firstNode: nodeIds && names.getLabel(nodeIds[0]),
    landmark: nodeIds && names.getLandmark(nodeIds[0]),
    zones: zones?.map(getZoneName).join(separator),
    lung: side && t(`anatomy.lungs.${side}`),
    duration: elapsedMs && formatDuration(elapsedMs),
  };
}

/** Returns `{ icon, tone, title, message }` for a finding of `reviewRun`. */
export function describeFinding({ id, params }, t, names) {
  const values = translateParams(params, t, names);
  return {
    ...APPEARANCES[id],
    title: t(`results.findings.${id}.title`, values),
    message: t(`results.findings.${id}.message`, values),
  };
}

function getAssistanceLevel(run) {
  if (run.isGuided) return 'guided';
  return run.labelsOn ? 'labelled' : run.case.difficulty;
}

/** Returns the same shape for a `run` with no finding: praise, and the next assistance to drop. */
export function describeCleanRun(run, t) {
  return {
    icon: 'checkmark-circle',
    tone: 'success',
    title: t('results.advice.clean.title'),
    message: t(`results.advice.clean.${getAssistanceLevel(run)}`),
  };
}
