import fc from 'fast-check';

fc.configureGlobal({ seed: 20270107 });

// Failure-path tests would otherwise print the warnings that they provoke.
jest.mock('firebase-functions/logger');
