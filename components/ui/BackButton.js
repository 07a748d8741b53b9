import { useTranslation } from 'react-i18next';

import IconButton from './IconButton';

export default function BackButton({ onPress }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="chevron-back"
      accessibilityLabel={t('common.back')}
      testID="back-button"
      onPress={() => onPress()}
    />
  );
}
