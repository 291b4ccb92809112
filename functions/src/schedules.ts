import { resumeDeletions } from './account/deleteAccount';
import { retryDeregistrations } from './garmin/disconnect';
import { refreshIdleTokens } from './garmin/garminLink';
import { retryInboxItems } from './garmin/inbox';
import { logFailure } from './lib/logFailure';
import { markPastPlans } from './plan/markPastPlans';
import { recordPresenceStates } from './presence/recordPresenceStates';
import type { Server } from './server';
import { retrySessionWinds } from './session/resolveSessionWind';
import { resumeMerges } from './spot/mergeSpots';
import { refreshForecasts } from './weather/refreshForecasts';
import { refreshStations } from './weather/refreshStations';
import { evaluateAlerts } from './windAlert/evaluateAlerts';

type Task = (server: Server) => Promise<void>;

/** Runs `tasks` concurrently, so that a slow or failed task does not delay the others. */
async function runTasks(server: Server, tasks: Task[]): Promise<void> {
  await Promise.all(tasks.map(task => logFailure(task.name, task(server))));
}

export async function refreshStationsAndAlerts(server: Server): Promise<void> {
  await refreshStations(server);
  await evaluateAlerts(server);
}

export function runTenMinuteJob(server: Server): Promise<void> {
  return runTasks(server, [
    recordPresenceStates,
    refreshStationsAndAlerts,
    markPastPlans,
    retrySessionWinds,
    retryInboxItems,
    retryDeregistrations,
    resumeMerges,
    resumeDeletions,
  ]);
}

export function runHourlyJob(server: Server): Promise<void> {
  return runTasks(server, [refreshForecasts, refreshIdleTokens]);
}
