export * from './api/saveAlert';
export * from './api/useAlerts';
export * from './components/AlertForm';
export * from './components/AlertRow';
export * from './hooks/usePushToken';
