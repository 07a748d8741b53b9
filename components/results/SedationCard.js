import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { filterEvents, findEvent } from '../../simulation/events';
import { formatDuration } from '../../utils/format';
import AppText from '../ui/AppText';
import Pill from '../ui/Pill';
import DividedRow from './DividedRow';
import TitledCard from './TitledCard';

function describeInsertion(insertion, t) {
  if (!insertion) return { value: t('results.sedation.notInserted') };
  return insertion.isSedated
    ? { value: t('procedure.states.sedated'), tone: 'success' }
    : { value: t('procedure.states.pre_sedation'), tone: 'danger' };
}

function describeSedationEvents(events, t) {
  const listTimes = (type) =>
    filterEvents(events, type)
      .map(({ tMs }) => formatDuration(tMs))
      .join(t('common.listSeparator'));
  const oversedationTimes = listTimes('oversedation');
  return [
    { key: 'doses', value: listTimes('dose') || t('results.sedation.none') },
    { key: 'sedated', value: listTimes('sedated') || t('results.sedation.never') },
    { key: 'insertion', ...describeInsertion(findEvent(events, 'insertion'), t) },
    {
      key: 'oversedation',
      value: oversedationTimes || t('results.sedation.none'),
      tone: oversedationTimes ? 'danger' : undefined,
    },
  ];
}

/** The unscored review of sedation: when each dose was given and what followed. */
export default function SedationCard({ run }) {
  const { t } = useTranslation();
  const total = t('results.sedation.total', { value: run.midazolamMgTotal });
  return (
    <TitledCard
      title={t('results.sedation.title')}
      accessory={<Pill tone="violet" label={total} />}
    >
      <View>
        {describeSedationEvents(run.events, t).map(({ key, value, tone }) => (
          <DividedRow key={key} testID={`sedation-${key}`}>
            <AppText variant="caption">{t(`results.sedation.${key}`)}</AppText>
            <AppText variant="captionBold" tone={tone} align="right" style={styles.value}>
              {value}
            </AppText>
          </DividedRow>
        ))}
      </View>
      <AppText variant="micro" isSecondary>
        {t('common.disclaimer.drugs')}
      </AppText>
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
