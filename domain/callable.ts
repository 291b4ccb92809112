import { z } from 'zod';
import { instantSchema } from './time';

/** What the app and a callable function agree on. Each side validates what it receives. */
export interface Contract<
  Input extends z.ZodType = z.ZodType,
  Output extends z.ZodType = z.ZodType,
> {
  name: string;
  input: Input;
  output: Output;
  moderatorsOnly?: boolean;
  /** For work that takes longer than either side would wait by default. */
  timeoutSeconds?: number;
}

export type InputOf<C extends Contract> = z.output<C['input']>;

/** The callable protocol sends null for a handler that returns nothing. */
export const noOutputSchema = z.void().nullable();

export const serverTimeContract = {
  name: 'serverTime',
  input: z.strictObject({}),
  output: instantSchema,
} satisfies Contract;
