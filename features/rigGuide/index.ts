export * from './api/useGuide';
export * from './components/PackListCard';
export * from './components/RigGuide';
export * from './components/WindRanges';
export * from './hooks/useAdvisor';
export * from './util/callWords';
export * from './util/formatShortCall';
