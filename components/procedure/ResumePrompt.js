import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countSegments, SEGMENT_TOTAL } from '../../airway/tree';
import { spacing } from '../../constants/theme';
import { useHistory, useProcedure } from '../../store/StoreProvider';
import { formatDuration } from '../../utils/format';
import Dialog from '../ui/Dialog';
import StatCard from '../ui/StatCard';
import useOpenProcedure from './useOpenProcedure';

/** Offers the autosaved case that launch found, and shows nothing when there is none. */
export default function ResumePrompt() {
  const { t } = useTranslation();
  const session = useHistory((state) => state.resumableSession);
  const resumeCase = useProcedure((state) => state.resumeCase);
  const declineResume = useProcedure((state) => state.declineResume);
  const openProcedure = useOpenProcedure();
  if (!session) return null;

  function acceptResume() {
    resumeCase(session);
    openProcedure();
  }

  return (
    <Dialog
      isVisible
      testID="resume-prompt"
      icon="play"
      title={t('procedure.resume.title')}
      message={t('procedure.resume.message')}
      actions={[
        {
          label: t('procedure.resume.accept'),
          testID: 'accept-resume-button',
          onPress: acceptResume,
        },
        {
          label: t('procedure.resume.decline'),
          testID: 'decline-resume-button',
          onPress: () => declineResume(session),
        },
      ]}
    >
      <View style={styles.figures}>
        <StatCard label={t('procedure.readouts.time')} value={formatDuration(session.elapsedMs)} />
        <StatCard
          label={t('results.figures.segments')}
          value={`${countSegments(session.visitedNodeIds)}/${SEGMENT_TOTAL}`}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', gap: spacing.sm },
});
