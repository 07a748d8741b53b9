import { useTranslation } from 'react-i18next';

import { isFullExam } from '../../simulation/run';
import { selectPersonalBest } from '../../store/historySelectors';
import { useHistory } from '../../store/StoreProvider';
import Pill from '../ui/Pill';

/** The pills that qualify the score of a completed `run`. */
export default function RunMarks({ run }) {
  const { t } = useTranslation();
  const personalBest = useHistory((state) => (state.isLoaded ? selectPersonalBest(state) : null));
  const isPersonalBest = personalBest?.id === run.id;
  const isFull = isFullExam(run);

  return (
    <>
      {isFull ? (
        <Pill tone="success" icon="checkmark" label={t('results.marks.fullExam')} />
      ) : (
        <Pill tone="warning" icon="alert-circle" label={t('results.marks.incomplete')} />
      )}
      {run.isGuided && <Pill tone="info" icon="compass" label={t('results.marks.guided')} />}
      {isPersonalBest && (
        <Pill tone="violet" icon="trophy" label={t('results.marks.personalBest')} />
      )}
      {isFull && personalBest && !isPersonalBest && (
        <Pill label={t('results.marks.bestToBeat', { total: personalBest.total })} />
      )}
    </>
  );
}
