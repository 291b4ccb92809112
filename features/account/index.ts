export * from './api/createProfile';
export * from './api/editProfile';
export * from './api/signIn';
export * from './api/signOut';
export * from './components/DisciplineSwitch';
export * from './components/ProfileForm';
export * from './hooks/useProfile';
export * from './hooks/useSignedInUser';
