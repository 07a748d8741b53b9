import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ROUTES } from '../../constants/routes';
import { spacing } from '../../constants/theme';
import { useProcedure } from '../../store/StoreProvider';
import { resetAboveRoot } from '../../utils/resetAboveRoot';
import useOpenProcedure from '../procedure/useOpenProcedure';
import Button from '../ui/Button';
import useLayout from '../ui/useLayout';

/** Small enough for the three buttons to share one row on the narrowest phone. */
const BUTTON_GAP = 6;

function getSizeStyle({ isCompact, isShort }) {
  if (isCompact) return { paddingHorizontal: isShort ? spacing.sm : spacing.xs };
  return isShort ? null : styles.tall;
}

/** Results' buttons. Each replaces the stack above Title, so screens never accumulate. */
export default function ResultsActions({ run, isReadOnly }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const layout = useLayout();
  const retryCase = useProcedure((state) => state.retryCase);
  const openProcedure = useOpenProcedure();
  const sizeProps = { isCompact: !layout.isTablet, style: [styles.button, getSizeStyle(layout)] };

  function retryRun() {
    retryCase(run);
    openProcedure();
  }

  function openAboveTitle(name) {
    resetAboveRoot(navigation, [{ name }]);
  }

  return (
    <View style={styles.row}>
      <Button
        label={t('results.actions.retry')}
        testID="retry-button"
        onPress={retryRun}
        {...sizeProps}
      />
      {!isReadOnly && (
        <View style={styles.secondaryGroup}>
          <Button
            variant="secondary"
            label={t('results.actions.newCase')}
            testID="new-case-button"
            onPress={() => openAboveTitle(ROUTES.caseSetup)}
            {...sizeProps}
          />
          <Button
            variant="secondary"
            label={t('history.title')}
            testID="history-button"
            onPress={() => openAboveTitle(ROUTES.history)}
            {...sizeProps}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: BUTTON_GAP },
  secondaryGroup: { flexGrow: 1, flexDirection: 'row', gap: BUTTON_GAP },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
  tall: { minHeight: 52 },
});
