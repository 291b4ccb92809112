import type { ReactNode } from 'react';
import { usePhone } from '../../standIns/phoneState';

const PLACES = [
  { name: 'Valdevaqueros', lat: 36.0632, lon: -5.6839 },
  { name: 'Torbole', lat: 45.8703, lon: 10.8732 },
  { name: 'Klitmøller', lat: 57.0445, lon: 8.4971 },
  { name: 'Hood River', lat: 45.7173, lon: -121.511 },
  { name: 'Far inland', lat: 40.4, lon: -3.7 },
];
const PERMISSIONS = [
  ['location', 'Location'],
  ['push', 'Notifications'],
] as const;

export function PhonePanel(): ReactNode {
  const phone = usePhone();
  const set = usePhone.setState;
  return (
    <section>
      <h2>Phone</h2>
      <label>
        Offline
        <input
          type='checkbox'
          checked={!phone.online}
          onChange={({ target }) => set({ online: !target.checked })}
        />
      </label>
      {PERMISSIONS.map(([kind, label]) => (
        <label key={kind}>
          {label}
          <select value={phone[kind]} onChange={({ target }) => set({ [kind]: target.value })}>
            <option value='unasked'>Not asked yet</option>
            <option value='granted'>Allowed</option>
            <option value='denied'>Denied</option>
          </select>
        </label>
      ))}
      <label>
        Position
        <select
          value={phone.position.lat}
          onChange={({ target }) => set({ position: PLACES[target.selectedIndex] })}
        >
          {PLACES.map(({ name, lat }) => (
            <option key={name} value={lat}>
              {name}
            </option>
          ))}
        </select>
      </label>
      {phone.reminder && (
        <p>
          Reminder at {new Date(phone.reminder.at).toLocaleTimeString()}: {phone.reminder.title}
        </p>
      )}
      {phone.lastAction && <p>{phone.lastAction}</p>}
    </section>
  );
}
