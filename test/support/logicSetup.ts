import fc from 'fast-check';

fc.configureGlobal({ seed: 20270108, numRuns: 60 });

jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));
