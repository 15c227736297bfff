import { useDispatch, useSelector } from 'react-redux';

import type { RootState } from '@/redux/rootReducer';
import { type Settings, updateSettings } from '@/redux/slices/settingsSlice';
import type { AppStore } from '@/redux/store';

export const useUserData = useSelector.withTypes<RootState>();
export const useUserDataDispatch = useDispatch.withTypes<AppStore['dispatch']>();

export function useSetting<Key extends keyof Settings>(key: Key) {
  const value = useUserData((state) => state.settings[key]);
  const dispatch = useUserDataDispatch();
  const setValue = (newValue: Settings[Key]) => void dispatch(updateSettings({ [key]: newValue }));
  return [value, setValue] as const;
}
