import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countSegments, SEGMENT_TOTAL } from '../../airway/tree';
import { spacing } from '../../constants/theme';
import { isFullExam } from '../../simulation/run';
import { selectPersonalBest } from '../../store/historySelectors';
import { useHistory } from '../../store/StoreProvider';
import AppText from '../ui/AppText';
import Pill from '../ui/Pill';

function describeOmissions({ visitedNodeIds, biopsySuccess }, t) {
  const count = SEGMENT_TOTAL - countSegments(visitedNodeIds);
  return [
    count > 0 && t('results.marks.unseen', { count }),
    !biopsySuccess && t('results.marks.noBiopsy'),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The pills that qualify the score of a completed `run`. */
export default function RunMarks({ run }) {
  const { t } = useTranslation();
  const personalBest = useHistory((state) => (state.isLoaded ? selectPersonalBest(state) : null));
  const isPersonalBest = personalBest?.id === run.id;
  const isFull = isFullExam(run);

  return (
    <View style={styles.row}>
      {isFull ? (
        <Pill tone="success" icon="checkmark" label={t('common.runMarks.full')} />
      ) : (
        <Pill tone="warning" icon="alert-circle" label={t('common.runMarks.incomplete')} />
      )}
      {run.isGuided && <Pill tone="info" icon="compass" label={t('common.runMarks.guided')} />}
      {isPersonalBest && (
        <Pill tone="violet" icon="trophy" label={t('common.runMarks.personalBest')} />
      )}
      {isFull && personalBest && !isPersonalBest && (
        <Pill label={t('results.marks.bestToBeat', { total: personalBest.total })} />
      )}
      {!isFull && (
        <AppText variant="micro" isSecondary>
          {describeOmissions(run, t)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
