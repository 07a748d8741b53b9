import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import useOpenProcedure from '../components/procedure/useOpenProcedure';
import DifficultyPicker from '../components/setup/DifficultyPicker';
import GradingCard from '../components/setup/GradingCard';
import Button from '../components/ui/Button';
import Card from '../components/ui/Card';
import Columns from '../components/ui/Columns';
import Screen from '../components/ui/Screen';
import Section from '../components/ui/Section';
import ToggleRow from '../components/ui/ToggleRow';
import useLayout from '../components/ui/useLayout';
import { selectHasCompletedRun } from '../store/historySelectors';
import { useHaptics, useHistory, useProcedure, useSettings } from '../store/StoreProvider';

export default function CaseSetupScreen({ navigation }) {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const haptics = useHaptics();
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
  const createSetter = (name) => (value) => {
    haptics.playSelection();
    setChoices({ ...choices, [name]: value });
  };

  function handleBegin() {
    beginCase(options);
    openProcedure();
  }

  const beginButton = (
    <Button
      icon="play"
      label={t('shell.setup.begin')}
      isCompact={isShort}
      testID="begin-button"
      onPress={handleBegin}
    />
  );
  return (
    <Screen
      title={t('shell.setup.title')}
      subtitle={t('shell.setup.subtitle')}
      onBack={navigation.goBack}
      headerRight={isShort && beginButton}
      footer={!isShort && beginButton}
    >
      <Columns>
        <DifficultyPicker value={options.difficulty} onChange={createSetter('difficulty')} />
        <>
          <Section title={t('shell.setup.help')}>
            <Card>
              <ToggleRow
                icon="pricetag"
                label={t('shell.setup.labels')}
                description={t('shell.setup.labelsDescription')}
                value={options.labelsOn}
                testID="labels-toggle"
                onChange={createSetter('labelsOn')}
              />
              <ToggleRow
                icon="footsteps"
                label={t('shell.setup.guide')}
                description={t('shell.setup.guideDescription')}
                value={options.isGuided}
                testID="guide-toggle"
                onChange={createSetter('isGuided')}
              />
            </Card>
          </Section>
          <GradingCard />
        </>
      </Columns>
    </Screen>
  );
}
