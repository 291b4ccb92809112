export * from './api/sendMessage';
export * from './components/ChatComposer';
export * from './components/ChatMessages';
