import { Platform } from 'react-native';

/** Selects the texts that describe the phone's own system. */
export const PLATFORM_KEY = Platform.OS === 'ios' ? 'ios' : 'android';
