import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useProcedure } from '../../store/StoreProvider';
import useStatusStyle from '../scope/useStatusStyle';
import AppText from '../ui/AppText';
import GuideText from './GuideText';
import LocationHeading from './LocationHeading';
import useCaseBrief from './useCaseBrief';

function BriefText() {
  const { t } = useTranslation();
  const { messageProps } = useStatusStyle();
  const caseBrief = useCaseBrief();
  const isBiopsied = useProcedure((state) => state.readouts.state === 'biopsied');
  return (
    <AppText testID="case-brief" {...messageProps} isSecondary>
      {isBiopsied ? t('procedure.brief.afterBiopsy') : caseBrief}
    </AppText>
  );
}

/** The location, above the guide's instruction or, in an unguided case, the case brief. */
export default function ProcedureStatus() {
  const isGuided = useProcedure((state) => state.session.isGuided);
  return (
    <View style={styles.status}>
      <LocationHeading />
      {isGuided ? <GuideText /> : <BriefText />}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1, gap: spacing.xs },
});
