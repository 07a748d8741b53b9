import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, spacing } from '../../constants/theme';
import { useProcedure } from '../../store/StoreProvider';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Dialog from '../ui/Dialog';
import Icon from '../ui/Icon';
import InfoRow from '../ui/InfoRow';
import useLayout from '../ui/useLayout';
import useCaseBrief from './useCaseBrief';

const MENU_ITEMS = [
  { key: 'help', icon: 'help-circle' },
  { key: 'tutorial', icon: 'game-controller' },
  { key: 'restart', icon: 'refresh' },
  { key: 'quit', icon: 'exit' },
];

/** The pause menu. `onSelect` receives 'help', 'tutorial', 'restart' or 'quit'. */
export default function PauseDialog({ onResume, onSelect }) {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const caseBrief = useCaseBrief();
  const difficulty = useProcedure((state) => state.session.case.difficulty);
  const briefTitle = `${t('procedure.brief.title')} · ${t(`common.difficulty.${difficulty}`)}`;

  return (
    <Dialog
      isVisible
      testID="pause-menu"
      title={t('procedure.pause.title')}
      onDismiss={onResume}
      actions={[
        {
          label: t('procedure.pause.resume'),
          icon: 'play',
          testID: 'resume-button',
          onPress: onResume,
        },
      ]}
    >
      <InfoRow
        icon="document-text"
        tone="info"
        label={isShort ? caseBrief : briefTitle}
        description={!isShort && caseBrief}
      />
      <View style={styles.menu}>
        {MENU_ITEMS.map(({ key, icon }) => (
          <Card
            key={key}
            testID={`${key}-button`}
            accessibilityLabel={t(`procedure.pause.${key}`)}
            onPress={() => onSelect(key)}
            style={[styles.item, isShort && styles.halfWidth]}
          >
            <Icon name={icon} />
            <AppText variant="label" style={styles.itemLabel}>
              {t(`procedure.pause.${key}`)}
            </AppText>
          </Card>
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  menu: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  item: {
    flexGrow: 1,
    flexBasis: '100%',
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  halfWidth: { flexBasis: '45%' },
  itemLabel: { flex: 1 },
});
