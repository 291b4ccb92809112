import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { HOST, PORTS } from '~/dev/addresses';
import { withoutId } from '~/domain/id';
import { buildProfile } from './builders';

/** Registers hooks that give each test a database with the profiles `ana`, `ben` and `moderator`. */
export function setUpRulesEnvironment() {
  const clients = {};
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  let environment;

  function seedDocuments(documentsByPath) {
    return environment.withSecurityRulesDisabled(context => {
      const db = context.firestore();
      return Promise.all(
        Object.entries(documentsByPath).map(([path, fields]) =>
          db.doc(path).set(withoutId(fields)),
        ),
      );
    });
  }

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId,
      firestore: {
        host: HOST,
        port: PORTS.firestore,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
    clients.owner = environment.authenticatedContext('ana').firestore();
    clients.other = environment.authenticatedContext('ben').firestore();
    clients.moderator = environment
      .authenticatedContext('moderator', { moderator: true })
      .firestore();
    clients.signedOut = environment.unauthenticatedContext().firestore();
    clients.newcomer = environment.authenticatedContext('newcomer').firestore();
  });

  async function resetDatabase(documentsByPath = {}) {
    await environment.clearFirestore();
    await seedDocuments({
      'users/ana': buildProfile(),
      'users/ben': buildProfile({ displayName: 'Ben' }),
      'users/moderator': buildProfile({ displayName: 'Mo', isModerator: true }),
      ...documentsByPath,
    });
  }

  beforeEach(() => resetDatabase());
  afterAll(() => environment.cleanup());
  return { clients, seedDocuments, resetDatabase };
}

/** Resolves to false if the rules deny `request`, and rejects on any other error. */
export function isAllowed(request) {
  return request.then(
    () => true,
    error => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );
}

export function writePresence(db, presence) {
  const batch = db.batch();
  batch.set(db.doc(`livePresence/${presence.id}`), withoutId(presence));
  return batch
    .set(db.doc(`presencePointers/${presence.userId}`), { presenceId: presence.id })
    .commit();
}
