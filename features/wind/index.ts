export * from './api/useForecast';
export * from './api/usePinWinds';
export * from './api/useSpotWeather';
export * from './api/weatherSources';
export * from './components/ForecastDays';
export * from './components/WeatherCredits';
export * from './components/WindHeader';
export * from './components/WindLegend';
