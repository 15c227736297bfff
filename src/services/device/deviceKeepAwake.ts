import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let lockCount = 0;

/** Each call has its own tag, so that one screen's release cannot undo the next screen's lock. */
export function keepScreenAwake(): () => void {
  const tag = `screen-lock-${++lockCount}`;
  // Android rejects both calls when the activity is gone, and then there is no screen to keep on.
  activateKeepAwakeAsync(tag).catch(console.warn);
  return () => void deactivateKeepAwake(tag).catch(console.warn);
}
