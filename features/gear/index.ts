export * from './api/saveGear';
export * from './api/useQuiver';
export * from './api/useSummary';
export * from './components/GearForm';
export * from './components/QuiverGroups';
export * from './components/RigField';
export * from './util/startingRig';
