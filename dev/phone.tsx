import { createRoot } from 'react-dom/client';
import { createApp } from '../App';
import { createStandIns } from './stand-ins/createStandIns';

async function startPhone(): Promise<void> {
  const phoneId =
    new URLSearchParams(location.search).get('phone') ?? 'default';
  const { adapters, controls } = await createStandIns(phoneId);
  window.phoneControls = controls;
  window.parent.postMessage('phone-ready', location.origin);
  const App = createApp(adapters);
  createRoot(document.getElementById('root')!).render(<App />);
}

void startPhone();
