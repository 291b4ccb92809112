import { useState, type ReactNode } from 'react';
import { postControl } from '../../controlClient';
import { usePhone } from '../../standIns/phoneState';

interface NumberInputProps {
  label: string;
  value: number;
  onChange(value: number): void;
}

function NumberInput({ label, value, onChange }: NumberInputProps): ReactNode {
  return (
    <label>
      {label}
      <input
        type='number'
        min={0}
        value={value}
        onChange={({ target }) => onChange(Number(target.value))}
      />
    </label>
  );
}

export function ServerPanel(): ReactNode {
  const { lat, lon } = usePhone().position;
  const [windKn, setWindKn] = useState(18);
  const [ageMinutes, setAgeMinutes] = useState(0);
  const [daysAgo, setDaysAgo] = useState(0);
  const [status, setStatus] = useState('');

  function sendControl(endpoint: string, body?: object): void {
    setStatus('Working…');
    postControl(endpoint, body).then(setStatus, (error: Error) => setStatus(error.message));
  }

  return (
    <section>
      <h2>Station at the phone’s position</h2>
      <NumberInput label='Wind, kn' value={windKn} onChange={setWindKn} />
      <NumberInput label='Age, minutes' value={ageMinutes} onChange={setAgeMinutes} />
      <button onClick={() => sendControl('reading', { lat, lon, windKn, ageMinutes })}>
        Set reading
      </button>
      <button onClick={() => sendControl('ten-minute-job')}>Run the 10-minute job</button>
      <h2>Garmin</h2>
      <NumberInput label='Days ago' value={daysAgo} onChange={setDaysAgo} />
      <button onClick={() => sendControl('garmin-activity', { lat, lon, daysAgo })}>
        Send activity
      </button>
      <button onClick={() => sendControl('garmin-outage')}>Start or end an outage</button>
      <p role='status'>{status}</p>
    </section>
  );
}
