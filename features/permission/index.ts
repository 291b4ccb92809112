export * from './components/PermissionNotice';
export * from './hooks/usePermission';
export * from './hooks/usePosition';
