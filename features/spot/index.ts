export * from './components/FollowButton';
export * from './components/SpotField';
export * from './components/SpotMap';
export * from './components/SpotRow';
export * from './components/SpotSearchSheet';
export * from './hooks/useMySpots';
export * from './hooks/useSpots';
export * from './model/pickedSpot';
