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

/** One side of a pair: the labelled view at the branch point of `viewNodeId`, named as `nodeId`. */
export default function PairView({ side, nodeId, viewNodeId, size, onOpen }) {
  const { t } = useTranslation();
  const { getLabel } = useAnatomyNames();
  const operatorPosition = useSettings((settings) => settings.operatorPosition);
  const scope = useMemo(
    () => createViewpointScope(viewNodeId, { operatorPosition }),
    [viewNodeId, operatorPosition],
  );

  return (
    <View style={styles.column}>
      <AppText variant="microBold" isSecondary>
        {t(`anatomy.lungs.${side}`)}
      </AppText>
      <StillView
        testID={`pair-view-${side}`}
        scope={scope}
        size={size}
        highlightedNodeId={nodeId === viewNodeId ? nodeId : null}
      />
      <AppText variant="captionBold" align="center" style={styles.name}>
        {getLabel(nodeId)}
      </AppText>
      <Button
        isCompact
        label={t('explore.comparison.openScope')}
        accessibilityLabel={t('explore.comparison.openScopeLabel', { node: getLabel(nodeId) })}
        testID={`open-scope-${side}`}
        onPress={() => onOpen({ nodeId, viewNodeId })}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center', gap: spacing.sm },
  name: { flexGrow: 1 },
  button: { alignSelf: 'stretch' },
});
