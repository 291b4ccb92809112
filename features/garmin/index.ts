export * from './components/ConnectedAccounts';
export * from './components/GarminNotice';
export * from './hooks/useConnectGarmin';
