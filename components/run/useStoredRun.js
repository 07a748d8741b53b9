import { useHistory } from '../../store/StoreProvider';
import useStoredRecord from './useStoredRecord';

/** Returns the run `runId`: undefined while it loads, and null if it is missing or unreadable. */
export default function useStoredRun(runId) {
  const loadRun = useHistory((state) => state.loadRun);
  const getCachedRun = useHistory((state) => state.getCachedRun);
  return useStoredRecord(runId, loadRun, getCachedRun(runId));
}
