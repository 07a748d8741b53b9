import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import MasteryCard from '../components/quiz/MasteryCard';
import Button from '../components/ui/Button';
import Columns from '../components/ui/Columns';
import OptionCard from '../components/ui/OptionCard';
import Screen from '../components/ui/Screen';
import Section from '../components/ui/Section';
import SegmentedControl from '../components/ui/SegmentedControl';
import useLayout from '../components/ui/useLayout';
import { ROUTES } from '../constants/routes';

const MODE_OPTIONS = [
  { value: 'name', icon: 'pricetag', tone: 'success' },
  { value: 'find', icon: 'navigate', tone: 'info' },
];
const SIDE_VALUES = ['R', 'L', 'both'];

export default function QuizSetupScreen({ navigation }) {
  const { t } = useTranslation();
  const { isLandscape, isShort } = useLayout();
  const [mode, setMode] = useState('name');
  const [side, setSide] = useState('R');
  const sideOptions = SIDE_VALUES.map((value) => ({
    value,
    label: t(`quiz.sides.${value}`),
    testID: `quiz-side-${value}`,
  }));
  const startButton = (
    <Button
      isCompact={isShort}
      icon="play"
      label={t('quiz.start')}
      testID="start-round-button"
      onPress={() => navigation.navigate(ROUTES.quizRound, { mode, side })}
    />
  );
  const modeSection = (
    <Section title={t('quiz.modeTitle')} accessibilityRole="radiogroup">
      {MODE_OPTIONS.map(({ value, icon, tone }) => (
        <OptionCard
          key={value}
          testID={`quiz-mode-${value}`}
          title={t(`quiz.modes.${value}.title`)}
          description={t(`quiz.modes.${value}.description`)}
          icon={icon}
          tone={tone}
          isSelected={mode === value}
          onPress={() => setMode(value)}
        />
      ))}
    </Section>
  );
  const sideSection = (
    <Section title={t('quiz.sideTitle')}>
      <SegmentedControl options={sideOptions} value={side} onChange={setSide} />
    </Section>
  );
  const progressSection = (
    <Section title={t('quiz.progress.title')}>
      <MasteryCard onNodePress={(nodeId) => navigation.navigate(ROUTES.exploration, { nodeId })} />
    </Section>
  );

  return (
    <Screen
      testID="quiz-setup-screen"
      title={t('quiz.title')}
      subtitle={t('quiz.subtitle')}
      onBack={navigation.goBack}
      headerRight={isShort && startButton}
      footer={!isShort && startButton}
    >
      {isLandscape ? (
        <Columns>
          <>
            {modeSection}
            {sideSection}
          </>
          {progressSection}
        </Columns>
      ) : (
        <>
          <Columns>
            {modeSection}
            {sideSection}
          </Columns>
          {progressSection}
        </>
      )}
    </Screen>
  );
}
