import { APP_URL } from './addresses';
import { shutDown } from './runner/processes';
import { startStack } from './runner/stack';

startStack({ watch: true }).then(
  () => console.log(`\nRigcall is at ${APP_URL}. Logs are in dev/.run/. Ctrl-C stops everything.`),
  (error: unknown) => shutDown(1, error),
);
