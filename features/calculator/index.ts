export * from './components/Calculators';
