import { z } from 'zod';
import { tallySchema } from '../tally';

/** `rigGuides/{spotId}`: all that the app needs of a spot's sessions, with no rider in it. */
export const guideSchema = z.object({ sizes: tallySchema, votes: tallySchema });
export type Guide = z.infer<typeof guideSchema>;

export const EMPTY_GUIDE: Guide = { sizes: {}, votes: {} };
