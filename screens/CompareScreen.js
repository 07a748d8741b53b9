import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LOBE_GROUPS } from '../components/anatomy/bronchusGroups';
import ComparisonFigure from '../components/compare/ComparisonFigure';
import { findPair, getGroupPair } from '../components/compare/comparisonPairs';
import DifferenceList from '../components/compare/DifferenceList';
import PairRow from '../components/compare/PairRow';
import PairSheet from '../components/compare/PairSheet';
import Columns from '../components/ui/Columns';
import Screen from '../components/ui/Screen';
import Section from '../components/ui/Section';
import useLayout from '../components/ui/useLayout';
import { ROUTES } from '../constants/routes';

export default function CompareScreen({ navigation }) {
  const { t } = useTranslation();
  const [pair, setPair] = useState(null);
  const { isLandscape } = useLayout();

  const figure = <ComparisonFigure onNodePress={(nodeId) => setPair(findPair(nodeId))} />;
  const pairRows = (
    <Section title={t('explore.comparison.pairsTitle')}>
      {LOBE_GROUPS.map((lobeGroup) => (
        <PairRow
          key={lobeGroup}
          lobeGroup={lobeGroup}
          onPress={() => setPair(getGroupPair(lobeGroup))}
        />
      ))}
    </Section>
  );
  const differences = (
    <Section title={t('explore.comparison.differencesTitle')}>
      <DifferenceList lobeGroups={LOBE_GROUPS} />
    </Section>
  );

  return (
    <Screen
      testID="compare-screen"
      title={t('explore.comparison.title')}
      subtitle={t('explore.comparison.subtitle')}
      onBack={navigation.goBack}
    >
      {isLandscape ? (
        <Columns needsWideColumns>
          {figure}
          <>
            {pairRows}
            {differences}
          </>
        </Columns>
      ) : (
        <>
          {figure}
          <Columns>
            {pairRows}
            {differences}
          </Columns>
        </>
      )}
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
