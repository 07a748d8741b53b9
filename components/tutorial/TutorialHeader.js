import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import Highlight from '../scope/controls/Highlight';
import Button from '../ui/Button';
import LabelBlock from '../ui/LabelBlock';

export default function TutorialHeader({ isFinished, isReplay, onClose }) {
  const { t } = useTranslation();
  const finishKey = isReplay ? 'procedure.tutorial.return' : 'common.startCase';
  return (
    <View style={styles.header}>
      <LabelBlock
        variant="heading"
        label={t('procedure.tutorial.title')}
        description={t('procedure.tutorial.subtitle')}
      />
      <View>
        <Button
          isCompact
          testID="close-tutorial-button"
          variant={isFinished ? 'primary' : 'secondary'}
          label={t(isFinished ? finishKey : 'common.skip')}
          onPress={onClose}
        />
        {isFinished && <Highlight borderRadius={radii.sm} controlTestID="close-tutorial-button" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
