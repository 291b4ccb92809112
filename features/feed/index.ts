export * from './api/useFeed';
export * from './components/FeedEntryRow';
export * from './components/SpotSuggestions';
