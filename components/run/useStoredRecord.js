import { useEffect, useState } from 'react';

/**
 * Returns the record that `loadRecord(runId)` resolves to: undefined while it loads, and null if
 * it is missing or unreadable. A `cachedRecord` is returned at once and nothing is loaded.
 */
export default function useStoredRecord(runId, loadRecord, cachedRecord) {
  const [loaded, setLoaded] = useState({ runId, record: cachedRecord });
  const record = loaded.runId === runId ? loaded.record : undefined;

  useEffect(() => {
    if (record !== undefined) return undefined;
    let isCurrent = true;
    loadRecord(runId).then((loadedRecord) => {
      if (isCurrent) setLoaded({ runId, record: loadedRecord });
    });
    return () => {
      isCurrent = false;
    };
  }, [record, runId, loadRecord]);

  return record;
}
