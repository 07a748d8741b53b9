import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../constants/theme';
import useScopeLayout from '../scope/useScopeLayout';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import BackButton from '../ui/BackButton';

const MIN_WIDTH_FOR_TITLE = 480;
/** At the default text size. Larger text takes the room of the buttons' icons. */
const MIN_WIDTH_FOR_ICONS = 310;

export default function ExplorationHeader({ onBack, onCompare, onJump }) {
  const { t } = useTranslation();
  const { header } = useScopeLayout();
  const { fontScale } = useWindowDimensions();
  const hasIcons = header.width >= MIN_WIDTH_FOR_ICONS * fontScale;
  return (
    <View style={styles.header}>
      <BackButton onPress={onBack} />
      <View style={styles.title}>
        {header.width >= MIN_WIDTH_FOR_TITLE && (
          <AppText variant="heading">{t('explore.title')}</AppText>
        )}
      </View>
      <Button
        isCompact
        variant="secondary"
        icon={hasIcons && 'swap-horizontal'}
        label={t('explore.compare')}
        testID="compare-button"
        onPress={onCompare}
      />
      <Button
        isCompact
        icon={hasIcons && 'list'}
        label={t('explore.jumpTo')}
        testID="jump-button"
        onPress={onJump}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, paddingLeft: spacing.xs },
});
