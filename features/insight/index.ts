export * from './components/InsightCharts';
