export * from './api/cancelPlan';
export * from './api/joinPlan';
export * from './api/savePlan';
export * from './api/usePlans';
export * from './components/PlanForm';
export * from './components/PlanRow';
export * from './components/SpotPlans';
