import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { createViewpointScope } from '../../simulation/viewpoint';
import { useSettings } from '../../store/StoreProvider';
import useAnatomyNames from '../anatomy/useAnatomyNames';
import StillView from '../scope/StillView';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import useLayout from '../ui/useLayout';

/** One side of a pair: the labelled view at the branch point of `viewNodeId`, named as `nodeId`. */
export default function PairView({ side, nodeId, viewNodeId, size, onOpen }) {
  const { t } = useTranslation();
  const { getLabel } = useAnatomyNames();
  const { isShort } = useLayout();
  const operatorPosition = useSettings((settings) => settings.operatorPosition);
  const scope = useMemo(
    () => createViewpointScope(viewNodeId, { operatorPosition }),
    [viewNodeId, operatorPosition],
  );

  return (
    <View style={[styles.side, isShort && styles.row]}>
      <StillView
        testID={`pair-view-${side}`}
        scope={scope}
        size={size}
        highlightedNodeId={nodeId === viewNodeId ? nodeId : null}
      />
      <View style={[styles.caption, isShort ? styles.captionBeside : styles.captionBelow]}>
        <View accessible style={!isShort && styles.names}>
          <AppText variant="microBold" isSecondary align="center">
            {t(`anatomy.lungs.${side}`)}
          </AppText>
          <AppText variant="captionBold" align="center">
            {getLabel(nodeId)}
          </AppText>
        </View>
        <Button
          isCompact
          label={t('explore.comparison.openScope')}
          accessibilityLabel={t('explore.comparison.openScopeLabel', { node: getLabel(nodeId) })}
          testID={`open-scope-${side}`}
          onPress={() => onOpen({ nodeId, viewNodeId })}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  side: { flex: 1, alignItems: 'center', gap: spacing.sm },
  row: { flexDirection: 'row' },
  caption: { gap: spacing.sm },
  captionBeside: { flex: 1 },
  captionBelow: { flexGrow: 1, alignSelf: 'stretch', paddingHorizontal: spacing.sm },
  names: { flexGrow: 1 },
  button: { paddingHorizontal: spacing.xs },
});
