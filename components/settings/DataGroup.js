import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useHistory, useStorageStatus } from '../../store/StoreProvider';
import StorageWarnings from '../storage/StorageWarnings';
import Button from '../ui/Button';
import Dialog from '../ui/Dialog';
import SettingRow from './SettingRow';
import SettingsGroup from './SettingsGroup';

export default function DataGroup() {
  const { t } = useTranslation();
  const isLoaded = useHistory((history) => history.isLoaded);
  const runCount = useHistory((history) => history.summaries.length);
  const deleteAllData = useHistory((history) => history.deleteAllData);
  const hasFailedWrite = useStorageStatus((status) => status.hasFailedWrite);
  const [isConfirming, setIsConfirming] = useState(false);
  const [hasRequestedDeletion, setHasRequestedDeletion] = useState(false);
  const isDeleted = hasRequestedDeletion && !hasFailedWrite;
  const contents = isLoaded
    ? t('settings.data.runCount', { count: runCount })
    : t('common.loading');

  const closeDialog = () => setIsConfirming(false);

  async function confirmDeletion() {
    closeDialog();
    await deleteAllData();
    setHasRequestedDeletion(true);
    AccessibilityInfo.announceForAccessibility(t('settings.data.runCount', { count: 0 }));
  }

  return (
    <>
      <SettingsGroup title={t('settings.sections.data')}>
        <SettingRow
          icon={isDeleted ? 'checkmark-circle' : 'phone-portrait'}
          tone={isDeleted ? 'success' : 'neutral'}
          label={t('settings.data.label')}
          description={isDeleted ? t('settings.data.deleted') : contents}
        >
          <StorageWarnings />
          <Button
            label={t('settings.data.deleteAll')}
            icon="trash"
            variant="danger"
            isCompact
            onPress={() => setIsConfirming(true)}
          />
        </SettingRow>
      </SettingsGroup>
      <Dialog
        isVisible={isConfirming}
        icon="trash"
        tone="danger"
        title={t('settings.data.confirmTitle')}
        message={t('settings.data.confirmMessage')}
        actions={[
          { label: t('settings.data.confirm'), variant: 'danger', onPress: confirmDeletion },
          { label: t('common.cancel'), onPress: closeDialog },
        ]}
        onDismiss={closeDialog}
      />
    </>
  );
}
