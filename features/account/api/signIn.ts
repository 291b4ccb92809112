import { signInWithCredential } from 'firebase/auth';
import { Refusal } from '~/domain/refusal';
import { errorCode, NO_CONNECTION } from '~/lib/errors';
import type { Services } from '~/services';

export async function signIn({
  backend,
  signIn: provider,
  network,
  crashLog,
}: Services): Promise<void> {
  let cause = 'Sign-in was cancelled.';
  try {
    const credential = network.isOnline() && (await provider.getCredential());
    if (credential) return void (await signInWithCredential(backend.auth, credential));
  } catch (error) {
    if (errorCode(error) === 'network-request-failed') throw new Refusal(NO_CONNECTION);
    cause = 'Sign-in was refused. Try again, or use another Google account.';
    if (network.isOnline()) crashLog.record(error);
  }
  // Google's own codes do not tell a lost connection from a cancel.
  throw new Refusal(network.isOnline() ? cause : NO_CONNECTION);
}
