import noop from 'lodash/noop';
import { useEffect, useState, type ReactNode } from 'react';
import type { Push } from '~/domain/push';
import { SECOND } from '~/domain/time';
import { fetchSentPushes } from '../../controlClient';
import { usePhone } from '../../standIns/phoneState';

export function PushPanel(): ReactNode {
  const { pushToken } = usePhone();
  const [pushes, setPushes] = useState<Push[]>([]);

  useEffect(() => {
    const timer = setInterval(() => fetchSentPushes(pushToken).then(setPushes, noop), 2 * SECOND);
    return () => clearInterval(timer);
  }, [pushToken]);

  return (
    <section>
      <h2>Pushes</h2>
      {!pushes.length && <p>None yet. Allow notifications, save an alert and set a reading.</p>}
      {pushes.map(({ title, body, spotId }, index) => (
        <button
          key={index}
          onClick={() => usePhone.setState({ tappedPush: { spotId, at: Date.now() } })}
        >
          <b>{title}</b>
          <br />
          {body}
        </button>
      ))}
    </section>
  );
}
