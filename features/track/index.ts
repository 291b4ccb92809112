export * from './api/shareGpx';
export * from './api/useTrackPreview';
export * from './components/ImportSheet';
export * from './components/TrackCard';
export * from './components/TrackMap';
export * from './components/TrackSpeeds';
export * from './components/TrimForm';
export * from './hooks/useFileImport';
