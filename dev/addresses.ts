import mapValues from 'lodash/mapValues';
import config from './firebase.json';

export const PROJECT_ID = 'demo-rigcall';
export const HOST = '127.0.0.1';

const { ui, singleProjectMode, ...emulators } = config.emulators;

export const PORTS = {
  ...mapValues(emulators, ({ port }) => port),
  app: 8081,
  standIns: 8090,
  inspector: 9329,
};

export const APP_URL = `http://localhost:${PORTS.app}`;
export const STAND_INS_URL = `http://${HOST}:${PORTS.standIns}`;

export function functionUrl(name: string): string {
  return `http://${HOST}:${PORTS.functions}/${PROJECT_ID}/us-central1/rigcall-${name}`;
}
