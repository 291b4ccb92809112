export * from './components/Leaderboard';
export * from './hooks/useAchievements';
