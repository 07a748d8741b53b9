import { useTranslation } from 'react-i18next';

import { countSegments, SEGMENT_TOTAL } from '../../airway/tree';
import { SEVERE_COUGH } from '../../simulation/cough';
import { findEvent } from '../../simulation/events';
import { SAFE_SPO2 } from '../../simulation/oxygenSaturation';
import { formatDuration } from '../../utils/format';
import Columns from '../ui/Columns';
import AbandonedCard from './AbandonedCard';
import AdviceCard from './AdviceCard';
import FigureRow from './FigureRow';
import ScoreCard from './ScoreCard';

function getKeyFigures({ visitedNodeIds, peakCough, minSpO2 }, t) {
  return [
    {
      label: t('results.figures.segments'),
      value: `${countSegments(visitedNodeIds)}/${SEGMENT_TOTAL}`,
      testID: 'segment-count',
    },
    {
      label: t('results.figures.peakCough'),
      value: peakCough,
      tone: peakCough >= SEVERE_COUGH ? 'danger' : undefined,
      testID: 'peak-cough',
    },
    {
      label: t('results.figures.lowestSpo2'),
      value: `${minSpO2}%`,
      tone: minSpO2 < SAFE_SPO2 ? 'danger' : undefined,
      testID: 'lowest-spo2',
    },
  ];
}

function getBiopsyKey({ biopsySuccess, events }) {
  if (biopsySuccess) return 'results.score.hit';
  return findEvent(events, 'biopsy') ? 'results.score.missed' : 'results.score.notAttempted';
}

/** The measurements that the score card shows for a completed run. */
function getCounters(run, t) {
  const { elapsedMs, contactCount } = run;
  return [
    { label: t('results.score.time'), value: formatDuration(elapsedMs), testID: 'abandoned-time' },
    { label: t('results.score.contacts'), value: contactCount, testID: 'abandoned-contacts' },
    {
      label: t('results.score.biopsy'),
      testID: 'abandoned-biopsy',
      value: t(getBiopsyKey(run)),
    },
  ];
}

/** The first screen of Results: the score and advice or, for an abandoned run, its counters. */
export default function DebriefSummary({ run, review }) {
  const { t } = useTranslation();
  const keyFigures = <FigureRow figures={getKeyFigures(run, t)} />;

  if (!run.result) {
    return (
      <Columns>
        <AbandonedCard />
        <>
          <FigureRow figures={getCounters(run, t)} />
          {keyFigures}
        </>
      </Columns>
    );
  }
  // The figures join the shorter of two columns. In one column their position is the same.
  const isAdviceShort = review.advice.length <= 1;
  return (
    <Columns>
      <>
        <ScoreCard run={run} zones={review.zones} />
        {!isAdviceShort && keyFigures}
      </>
      <>
        {isAdviceShort && keyFigures}
        <AdviceCard run={run} advice={review.advice} />
      </>
    </Columns>
  );
}
