import { useTranslation } from 'react-i18next';

import { MAX_SCORES } from '../../simulation/scoring';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Columns from '../ui/Columns';
import InfoRow from '../ui/InfoRow';
import Section from '../ui/Section';
import Sheet from '../ui/Sheet';

const READOUTS = [
  { key: 'time', icon: 'timer', tone: 'primary' },
  { key: 'contacts', icon: 'alert-circle', tone: 'danger' },
  { key: 'cough', icon: 'megaphone', tone: 'warning' },
  { key: 'sedation', icon: 'moon', tone: 'violet' },
  { key: 'spo2', icon: 'pulse', tone: 'info' },
];

const SCORES = [
  { key: 'timeScore', icon: 'timer', tone: 'primary' },
  { key: 'contactScore', icon: 'alert-circle', tone: 'danger' },
  { key: 'anaesthesiaScore', icon: 'water', tone: 'info' },
  { key: 'biopsyBonus', icon: 'locate', tone: 'success' },
];

/** Explains the readouts and the grading. */
export default function HelpSheet({ onDismiss }) {
  const { t } = useTranslation();
  return (
    <Sheet isVisible testID="help-sheet" title={t('procedure.pause.help')} onDismiss={onDismiss}>
      <Columns>
        <Section title={t('procedure.help.readoutsTitle')}>
          <Card>
            {READOUTS.map(({ key, ...tile }) => (
              <InfoRow
                key={key}
                {...tile}
                label={t(`procedure.readouts.${key}`)}
                description={t(`procedure.help.${key}`)}
              />
            ))}
          </Card>
          <AppText variant="caption" isSecondary>
            {t('common.disclaimer.drugs')}
          </AppText>
        </Section>
        <Section title={t('procedure.help.gradingTitle')}>
          <Card>
            {SCORES.map(({ key, ...tile }) => (
              <InfoRow
                key={key}
                {...tile}
                label={t(`procedure.help.scores.${key}.label`, { points: MAX_SCORES[key] })}
                description={t(`procedure.help.scores.${key}.description`)}
              />
            ))}
          </Card>
          <AppText variant="caption" isSecondary>
            {t('procedure.help.fullExam')}
          </AppText>
        </Section>
      </Columns>
    </Sheet>
  );
}
