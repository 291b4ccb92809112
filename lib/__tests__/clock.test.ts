import { DAY, HOUR, MINUTE } from '~/domain/time';
import { createMemoryStorage } from '~/test/support/memoryStorage';
import { createClock } from '../clock';

jest.useFakeTimers({ now: DAY });

test.each([-10, 10])('corrects a phone clock that is %d minutes off', async minutes => {
  const clock = createClock(createMemoryStorage(), async () => DAY + minutes * MINUTE);
  await clock.sync();
  expect(clock.now()).toBe(DAY + minutes * MINUTE);
});

test('keeps the correction after an offline restart', async () => {
  const storage = createMemoryStorage();
  await createClock(storage, async () => DAY + HOUR).sync();
  const clock = createClock(storage, () => Promise.reject(new Error('offline')));
  await clock.sync();
  expect(clock.now()).toBe(DAY + HOUR);
});
