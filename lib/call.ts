import { httpsCallable, type Functions } from 'firebase/functions';
import type { z } from 'zod';
import type { Contract } from '~/domain/callable';
import { SECOND } from '~/domain/time';

export type Call = <C extends Contract>(
  contract: C,
  input: z.input<C['input']>,
) => Promise<z.output<C['output']>>;

export function createCall(functions: Functions): Call {
  return async <C extends Contract>(contract: C, input: z.input<C['input']>) => {
    const timeout = (contract.timeoutSeconds ?? 30) * SECOND;
    const { data } = await httpsCallable(functions, `rigcall-${contract.name}`, { timeout })(input);
    return contract.output.parse(data) as z.output<C['output']>;
  };
}
