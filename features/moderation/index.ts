export * from './api/useReports';
export * from './components/ReportRow';
export * from './hooks/useContentMenu';
export * from './hooks/useModeratorClaim';
