import { useTranslation } from 'react-i18next';

import { countSegments, getNode, SEGMENT_TOTAL, SIDES } from '../../airway/tree';
import { getMissedSegmentIds } from '../../simulation/run';
import { useProcedure } from '../../store/StoreProvider';
import useAnatomyNames from '../anatomy/useAnatomyNames';
import Dialog from '../ui/Dialog';
import InfoRow from '../ui/InfoRow';

export default function EndExamDialog({ onCancel }) {
  const { t } = useTranslation();
  const { getShortLabel } = useAnatomyNames();
  const endExam = useProcedure((state) => state.endExam);
  const visitedNodeIds = useProcedure((state) => state.visitedNodeIds);
  const isBiopsied = useProcedure((state) => state.readouts.state === 'biopsied');
  const missedIds = getMissedSegmentIds({ visitedNodeIds });
  const isInspected = missedIds.length === 0;
  const isComplete = isInspected && isBiopsied;

  const missedLines = SIDES.flatMap((side) => {
    const labels = missedIds.filter((id) => getNode(id).side === side).map(getShortLabel);
    if (labels.length === 0) return [];
    const segments = labels.join(t('common.listSeparator'));
    return t('procedure.endExam.unseenOnSide', { side: t(`anatomy.sides.${side}`), segments });
  });
  const getStatusProps = (isDone) =>
    isDone ? { icon: 'checkmark', tone: 'success' } : { icon: 'alert', tone: 'warning' };
  const endAction = {
    label: t('procedure.endExam.confirm'),
    testID: 'confirm-end-exam-button',
    onPress: endExam,
  };
  const cancelAction = {
    label: t('procedure.endExam.cancel'),
    testID: 'keep-going-button',
    onPress: onCancel,
  };

  return (
    <Dialog
      isVisible
      testID="end-exam-dialog"
      title={t('procedure.endExam.title')}
      message={t(isComplete ? 'procedure.endExam.complete' : 'procedure.endExam.incomplete')}
      onDismiss={onCancel}
      actions={
        isComplete ? [endAction, cancelAction] : [cancelAction, { ...endAction, variant: 'danger' }]
      }
    >
      <InfoRow
        {...getStatusProps(isInspected)}
        label={t(isInspected ? 'procedure.endExam.allSeen' : 'procedure.endExam.unseen', {
          unseen: countSegments(missedIds),
          total: SEGMENT_TOTAL,
        })}
        description={missedLines.join('\n')}
      />
      <InfoRow
        {...getStatusProps(isBiopsied)}
        label={t(isBiopsied ? 'procedure.endExam.biopsyTaken' : 'procedure.endExam.biopsyMissing')}
      />
    </Dialog>
  );
}
