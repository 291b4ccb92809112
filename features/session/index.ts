export * from './api/saveSession';
export * from './api/useSessions';
export * from './components/SessionFacts';
export * from './components/SessionForm';
export * from './components/SessionRow';
export * from './components/SessionStats';
export * from './components/WelcomeBackSheet';
