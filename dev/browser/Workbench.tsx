import { useEffect, type ReactNode } from 'react';
import { usePhone } from '../standIns/phoneState';
import { PhonePanel } from './panels/PhonePanel';
import { PushPanel } from './panels/PushPanel';
import { ServerPanel } from './panels/ServerPanel';
import './browser.css';

export function Workbench(): ReactNode {
  useEffect(() => window.addEventListener('storage', () => usePhone.persist.rehydrate()), []);
  return (
    <div className='workbench'>
      <iframe title='Rigcall' src={window.location.href} />
      <aside aria-label='Stand-ins'>
        <PhonePanel />
        <ServerPanel />
        <PushPanel />
      </aside>
    </div>
  );
}
