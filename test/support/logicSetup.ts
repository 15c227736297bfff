import { environmentManager } from '@tanstack/react-query';
import fc from 'fast-check';

fc.configureGlobal({ seed: 20270108, numRuns: 60 });

jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));

// Without a `window`, React Query takes Node for a server and schedules nothing.
environmentManager.setIsServer(() => false);
