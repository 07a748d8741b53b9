import { useStorageStatus } from '../../store/StoreProvider';
import StorageMessage from './StorageMessage';

/** The storage problems that hold now, inline in a screen. */
export default function StorageWarnings() {
  const hasFailedWrite = useStorageStatus((status) => status.hasFailedWrite);
  const unreadableCount = useStorageStatus((status) => status.unreadableKeys.length);
  return (
    <>
      {hasFailedWrite && <StorageMessage kind="writeFailed" testID="storage-warning" />}
      {unreadableCount > 0 && (
        <StorageMessage kind="unreadable" count={unreadableCount} testID="storage-warning" />
      )}
    </>
  );
}
