import { createApnsSender } from '../apnsSender';
import { createFcmSender } from '../fcmSender';
import { createPlatformRouter } from '../pushSender';

const push = { token: 'abc', title: 'Bay: 18 kn now', body: 'Rig your 5.3.', spotId: 'bay' };
const createAcceptingSender = () => ({ send: jest.fn(async pushes => pushes.map(() => 'sent')) });

test('the router removes the platform prefix', async () => {
  const ios = createAcceptingSender();
  await createPlatformRouter({ android: createAcceptingSender(), ios }).send([
    { ...push, token: 'ios:abc' },
  ]);
  expect(ios.send).toHaveBeenCalledWith([push]);
});

test('a failing gateway does not affect the other platform', async () => {
  const router = createPlatformRouter({
    android: { send: () => Promise.reject(new Error('unavailable')) },
    ios: createAcceptingSender(),
  });
  expect(
    await router.send(['ios:a', 'android:b', 'unknown'].map(token => ({ ...push, token }))),
  ).toEqual(['sent', 'failed', 'deadToken']);
});

test.each([
  [undefined, 'sent'],
  [{ code: 'messaging/registration-token-not-registered' }, 'deadToken'],
  [{ code: 'messaging/server-unavailable' }, 'failed'],
])('the FCM error %j is %s', async (error, expected) => {
  expect(
    await createFcmSender({ sendEach: async () => ({ responses: [{ error }] }) }).send([push]),
  ).toEqual([expected]);
});

test.each([
  ['Unregistered', 'deadToken'],
  ['BadDeviceToken', 'failed'],
  ['TooManyRequests', 'failed'],
])('the APNs reason %s is %s', async (reason, expected) => {
  expect(
    await createApnsSender(
      { send: async () => ({ failed: [{ response: { reason } }] }) },
      'app',
    ).send([push]),
  ).toEqual([expected]);
});

test('the APNs payload has spotId under the top-level body key', async () => {
  const send = jest.fn(async () => ({ failed: [] }));
  await createApnsSender({ send }, 'app').send([push]);
  expect(JSON.parse(send.mock.lastCall[0].compile())).toEqual({
    body: { spotId: 'bay' },
    aps: { alert: { title: push.title, body: push.body }, sound: 'default' },
  });
});
