import noop from 'lodash/noop';
import pickBy from 'lodash/pickBy';
import uniq from 'lodash/uniq';
import { createFunctions } from '~/functions/src/createFunctions';
import { setModeratorRole } from '~/functions/src/moderation/setModeratorRole';
import { getDocument } from '../support/project';
import { createTestServer } from '../support/testServer';

const CALLABLE_NAMES = Object.keys(
  pickBy(createFunctions(noop), cloudFunction => cloudFunction.__endpoint.callableTrigger),
);
let server;

beforeEach(async () => {
  server = await createTestServer();
});

function getErrorCodes(userId, names, data) {
  return Promise.all(
    names.map(name => server.callAs(userId, name, data).catch(error => error.code)),
  );
}

test('every callable rejects a signed-out caller', async () => {
  expect(uniq(await getErrorCodes(null, CALLABLE_NAMES, {}))).toEqual(['unauthenticated']);
});

test.each([null, 'text', { unexpected: true }, { spotId: '../users/ana' }])(
  'every callable rejects the input %j',
  async data => {
    expect(uniq(await getErrorCodes('moderator', CALLABLE_NAMES, data))).toEqual([
      'invalid-argument',
    ]);
  },
);

test('moderation callables reject a rider', async () => {
  expect(uniq(await getErrorCodes('ana', ['moderateContent', 'mergeSpots'], {}))).toEqual([
    'permission-denied',
  ]);
});

test('a revoked moderator is rejected although the token still has the claim', async () => {
  await server.auth.createUser({ uid: 'moderator' });
  await setModeratorRole(server, 'moderator', false);
  expect(await getErrorCodes('moderator', ['mergeSpots'], {})).toEqual(['permission-denied']);
});

test('granting the role sets the claim and the profile flag', async () => {
  await server.auth.createUser({ uid: 'ana' });
  await setModeratorRole(server, 'ana', true);
  expect((await server.auth.getUser('ana')).customClaims).toEqual({ moderator: true });
  expect(await getDocument(server.db, 'users/ana')).toMatchObject({ isModerator: true });
});
