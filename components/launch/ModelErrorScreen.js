import { useTranslation } from 'react-i18next';

import Screen from '../ui/Screen';
import StateMessage from '../ui/StateMessage';

export default function ModelErrorScreen() {
  const { t } = useTranslation();
  return (
    <Screen testID="model-error-screen">
      <StateMessage
        icon="alert-circle"
        tone="danger"
        title={t('shell.modelError.title')}
        message={t('shell.modelError.message')}
      />
    </Screen>
  );
}
