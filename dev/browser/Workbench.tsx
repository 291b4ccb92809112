import { useEffect, type ReactNode } from 'react';
import { usePhone } from '../standIns/phoneState';
import './browser.css';
import { PhonePanel } from './panels/PhonePanel';

export function Workbench(): ReactNode {
  useEffect(() => window.addEventListener('storage', () => usePhone.persist.rehydrate()), []);
  return (
    <div className='workbench'>
      <iframe title='Rigcall' src={window.location.href} />
      <aside aria-label='Stand-ins'>
        <PhonePanel />
      </aside>
    </div>
  );
}
