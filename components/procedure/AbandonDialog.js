import { useTranslation } from 'react-i18next';

import Dialog from '../ui/Dialog';

const ICONS = { restart: 'refresh', quit: 'exit' };

/** Asks before `action`, 'restart' or 'quit', which saves the running case as abandoned. */
export default function AbandonDialog({ action, onConfirm, onCancel }) {
  const { t } = useTranslation();
  return (
    <Dialog
      isVisible
      icon={ICONS[action]}
      tone="danger"
      title={t(`procedure.${action}.title`)}
      message={t(`procedure.${action}.message`)}
      onDismiss={onCancel}
      actions={[
        {
          label: t(`procedure.${action}.confirm`),
          variant: 'danger',
          testID: `confirm-${action}-button`,
          onPress: onConfirm,
        },
        { label: t('common.cancel'), onPress: onCancel },
      ]}
    />
  );
}
