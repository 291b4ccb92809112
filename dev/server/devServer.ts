import type { Server } from '~/functions/src/server';
import { openProject } from '~/scripts/project';
import { PROJECT_ID } from '../addresses';

export const devServer: Server = { ...openProject(PROJECT_ID), now: Date.now };
