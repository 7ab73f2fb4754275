import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on while it is mounted. */
export function KeepAwake() {
  // On Android, the release fails if the activity is already gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
