import { useKeepAwake } from 'expo-keep-awake';

// Android rejects the release of the lock when the activity is already gone.
const OPTIONS = { suppressDeactivateWarnings: true };

/** Keeps the screen on while it is mounted. */
export default function KeepAwake() {
  useKeepAwake(undefined, OPTIONS);
  return null;
}
