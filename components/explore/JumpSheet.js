import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIDES } from '../../airway/tree';
import { lobeColors, spacing } from '../../constants/theme';
import { CENTRAL_NODE_IDS, getGroupNodes, LOBE_GROUPS } from '../anatomy/bronchusGroups';
import LegendLabel from '../diagram/LegendLabel';
import Sheet from '../ui/Sheet';
import useLayout from '../ui/useLayout';
import JumpRow from './JumpRow';

const MIN_WIDTH_FOR_GRID = 720;

/** Every bronchus, with equivalent lobes of the two lungs side by side. */
export default function JumpSheet({ selectedNodeId, onSelect, onDismiss }) {
  const { t } = useTranslation();
  const isTwoAcross = useLayout().width >= MIN_WIDTH_FOR_GRID;
  const pairStyle = [styles.pair, isTwoAcross && styles.widePair];

  const renderGroup = (title, lobeGroup, nodeIds) => (
    <View key={title} style={styles.group}>
      <LegendLabel color={lobeColors[lobeGroup]} accessibilityRole="header">
        {title}
      </LegendLabel>
      <View style={isTwoAcross ? styles.grid : styles.list}>
        {nodeIds.map((nodeId) => (
          <JumpRow
            style={isTwoAcross && styles.gridCell}
            key={nodeId}
            nodeId={nodeId}
            isSelected={nodeId === selectedNodeId}
            onPress={onSelect}
          />
        ))}
      </View>
    </View>
  );

  return (
    <Sheet
      isVisible
      testID="jump-sheet"
      title={t('explore.jumpTo')}
      subtitle={t('explore.jumpSubtitle')}
      onDismiss={onDismiss}
    >
      {LOBE_GROUPS.map((lobeGroup) => (
        <View key={lobeGroup} style={pairStyle}>
          {SIDES.map((side) =>
            renderGroup(
              t(`explore.groups.${side}.${lobeGroup}`),
              lobeGroup,
              getGroupNodes(side, lobeGroup).map((node) => node.id),
            ),
          )}
        </View>
      ))}
      <View style={pairStyle}>
        {renderGroup(t('explore.groups.C'), 'central', CENTRAL_NODE_IDS)}
        <View style={styles.group} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: spacing.sm },
  widePair: { gap: spacing.xl },
  list: { gap: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  gridCell: { width: '48.5%' },
  group: { flex: 1, gap: spacing.xs },
});
