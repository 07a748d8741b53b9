import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ComparisonFigure from '../components/compare/ComparisonFigure';
import { findPair, getGroupPair } from '../components/compare/comparisonPairs';
import DifferenceList from '../components/compare/DifferenceList';
import PairRow from '../components/compare/PairRow';
import PairSheet from '../components/compare/PairSheet';
import { LOBE_GROUPS } from '../components/explore/bronchusGroups';
import Columns from '../components/ui/Columns';
import Screen from '../components/ui/Screen';
import Section from '../components/ui/Section';
import { ROUTES } from '../constants/routes';
import { spacing } from '../constants/theme';

export default function CompareScreen({ navigation }) {
  const { t } = useTranslation();
  const [pair, setPair] = useState(null);

  return (
    <Screen
      testID="compare-screen"
      title={t('explore.comparison.title')}
      subtitle={t('explore.comparison.subtitle')}
      onBack={navigation.goBack}
    >
      <Columns>
        <ComparisonFigure onNodePress={(nodeId) => setPair(findPair(nodeId))} />
        <View style={styles.list}>
          {LOBE_GROUPS.map((lobeGroup) => (
            <PairRow
              key={lobeGroup}
              lobeGroup={lobeGroup}
              onPress={() => setPair(getGroupPair(lobeGroup))}
            />
          ))}
          <Section title={t('explore.comparison.differencesTitle')}>
            <DifferenceList lobeGroups={LOBE_GROUPS} />
          </Section>
        </View>
      </Columns>
      {pair && (
        <PairSheet
          pair={pair}
          onOpen={(params) => navigation.popTo(ROUTES.exploration, params)}
          onDismiss={() => setPair(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
