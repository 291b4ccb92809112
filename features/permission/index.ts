export * from './components/PermissionNotice';
export * from './components/PermissionRows';
export * from './hooks/usePermission';
export * from './hooks/usePosition';
