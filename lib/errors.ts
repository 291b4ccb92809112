import { Refusal } from '~/domain/refusal';

export const NO_CONNECTION = 'No connection';

/** Firestore's `unavailable` and Functions' `functions/unavailable` read the same. */
export function errorCode(error: unknown): string {
  const code = error instanceof Object && 'code' in error ? String(error.code) : '';
  return code.split('/').at(-1) ?? '';
}

export function isDenied(error: unknown): boolean {
  return errorCode(error) === 'permission-denied';
}

// A callable that cannot be reached fails as `internal`.
const UNREACHABLE = ['unavailable', 'deadline-exceeded', 'network-request-failed', 'internal'];
const PASSING = [
  ...UNREACHABLE,
  'aborted',
  'cancelled',
  'unknown',
  'resource-exhausted',
  'unauthenticated',
];

/** Whether the same request may well succeed later. */
export function isPassing(error: unknown): boolean {
  return PASSING.includes(errorCode(error));
}

/** A refusal or a lost connection, as opposed to a fault worth a crash report. */
export function isExpected(error: unknown): boolean {
  return error instanceof Refusal || isPassing(error) || errorCode(error) === 'failed-precondition';
}

/** One sentence for the rider. */
export function explain(error: unknown): string {
  if (!(error instanceof Error)) return 'Something went wrong. Try again.';
  if (error instanceof Refusal) return error.message;
  // The SDK appends the HTTP status to what a function says.
  const message = error.message.replace(/ \[\d+\]$/, '');
  if (message === 'INTERNAL') return 'The server had a fault. Try again later.';
  if (UNREACHABLE.includes(errorCode(error))) return NO_CONNECTION;
  if ('code' in error && String(error.code).startsWith('functions/')) return message;
  return isDenied(error) ? 'The server did not accept this.' : 'Something went wrong. Try again.';
}
