import { AppState } from 'react-native';

/** iOS reports `inactive` under system dialogs and at launch, when the app is still on screen. */
export function isInForeground(): boolean {
  return AppState.currentState !== 'background';
}

export function subscribeToForeground(listener: (isInForeground: boolean) => void): () => void {
  const reportState = () => listener(isInForeground());
  const subscription = AppState.addEventListener('change', reportState);
  reportState();
  return () => subscription.remove();
}
