import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import useOpenProcedure from '../components/procedure/useOpenProcedure';
import DifficultyPicker from '../components/setup/DifficultyPicker';
import ExamOutline from '../components/setup/ExamOutline';
import GradingCard from '../components/setup/GradingCard';
import HelpOptions from '../components/setup/HelpOptions';
import Button from '../components/ui/Button';
import Columns from '../components/ui/Columns';
import Screen from '../components/ui/Screen';
import useLayout from '../components/ui/useLayout';
import { spacing } from '../constants/theme';
import { selectHasCompletedRun } from '../store/historySelectors';
import { useHistory, useProcedure, useSettings } from '../store/StoreProvider';

export default function CaseSetupScreen({ navigation }) {
  const { t } = useTranslation();
  const { isShort, isTablet } = useLayout();
  const openProcedure = useOpenProcedure();
  const beginCase = useProcedure((state) => state.beginCase);
  const labelsDefault = useSettings((state) => state.labelsDefault);
  const hasCompletedRun = useHistory(selectHasCompletedRun);
  const [choices, setChoices] = useState({});

  // Defaults are merged on each render, because the history may load after this screen opens.
  const options = {
    difficulty: 'basic',
    labelsOn: labelsDefault,
    isGuided: !hasCompletedRun,
    ...choices,
  };

  const updateChoices = (patch) => setChoices({ ...choices, ...patch });

  function handleBegin() {
    beginCase(options);
    openProcedure();
  }

  const difficultyPicker = (
    <DifficultyPicker
      value={options.difficulty}
      onChange={(difficulty) => updateChoices({ difficulty })}
    />
  );
  const helpOptions = (
    <HelpOptions labelsOn={options.labelsOn} isGuided={options.isGuided} onChange={updateChoices} />
  );
  const beginButton = (
    <Button
      icon="play"
      label={t('shell.setup.begin')}
      isCompact={isShort}
      testID="begin-button"
      onPress={handleBegin}
      style={isShort && styles.headerButton}
    />
  );

  return (
    <Screen
      title={t('shell.setup.title')}
      subtitle={t('shell.setup.subtitle')}
      onBack={navigation.goBack}
      headerRight={isShort && beginButton}
      contentStyle={isTablet && styles.tabletContent}
      footer={!isShort && beginButton}
    >
      {isTablet ? (
        <>
          {difficultyPicker}
          <Columns>
            {helpOptions}
            <GradingCard />
          </Columns>
          <ExamOutline />
        </>
      ) : (
        <>
          <Columns>
            {difficultyPicker}
            {helpOptions}
          </Columns>
          <GradingCard />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerButton: { minWidth: 160 },
  tabletContent: { gap: spacing.xl },
});
