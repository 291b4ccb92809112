import cors from 'cors';
import express from 'express';
import { HOUR, MINUTE } from '~/domain/time';
import { runHourlyJob, runTenMinuteJob } from '~/functions/src/schedules';
import { readRows } from '~/scripts/readRows';
import { KNOWN_SPOTS_FILE, knownRowSchema } from '~/scripts/spots/csv';
import { HOST, PORTS, PROJECT_ID } from '../addresses';
import { createControlRoutes } from './controlRoutes';
import { devServer } from './devServer';
import { createGarminRoutes, type GarminStandInState } from './garminRoutes';
import { createWeatherRoutes, type ReadingOverride } from './weatherRoutes';

const overrides = new Map<string, ReadingOverride>();
const garmin: GarminStandInState = { accounts: [], isDown: false };

// A fixed list, because a simulated station's id is its index in it.
const stationPositions = readRows(KNOWN_SPOTS_FILE, knownRowSchema);

express()
  .use(cors())
  .get('/project', (_, response) => response.send(PROJECT_ID))
  .use(createWeatherRoutes({ now: Date.now, stationPositions, overrides }))
  .use(createGarminRoutes(garmin))
  .use('/control', createControlRoutes(overrides, garmin))
  .listen(PORTS.standIns, HOST);

// The Functions emulator does not fire schedules.
if (process.argv.includes('--schedules')) {
  setInterval(runTenMinuteJob, 10 * MINUTE, devServer);
  setInterval(runHourlyJob, HOUR, devServer);
}
