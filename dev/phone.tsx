import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { createStandIns } from './stand-ins/createStandIns';

async function startPhone(): Promise<void> {
  const phoneId =
    new URLSearchParams(location.search).get('phone') ?? 'default';
  const { adapters, controls } = await createStandIns(phoneId);
  window.phoneControls = controls;
  window.parent.postMessage('phone-ready', location.origin);
  createRoot(document.getElementById('root')!).render(
    <App adapters={adapters} />,
  );
}

void startPhone();
