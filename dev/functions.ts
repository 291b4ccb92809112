import { createFunctions } from '~/functions/src/createFunctions';
import { devServer } from './server/devServer';

export const rigcall = createFunctions(() => devServer);
