export * from './api/useGuide';
export * from './components/RigGuide';
export * from './components/WindRanges';
export * from './hooks/useAdvisor';
export * from './util/callWords';
