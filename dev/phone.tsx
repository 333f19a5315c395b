import { createRoot } from 'react-dom/client';
import { createApp } from '../App';
import { i18n } from '../src/i18n';
import { reportFontScale } from './preview/fontScale';
import { createStandIns } from './stand-ins/createStandIns';

declare global {
  interface Window {
    /** Lets a screenshot scenario show the open screen in each language. */
    appI18n: typeof i18n;
    /** Lets a screenshot scenario show the layouts for large text. */
    reportFontScale: typeof reportFontScale;
  }
}

async function startPhone(): Promise<void> {
  const phoneId =
    new URLSearchParams(location.search).get('phone') ?? 'default';
  const { adapters, controls } = await createStandIns(phoneId);
  window.phoneControls = controls;
  window.appI18n = i18n;
  window.reportFontScale = reportFontScale;
  window.parent.postMessage('phone-ready', location.origin);
  const App = createApp(adapters);
  createRoot(document.getElementById('root')!).render(<App />);
}

void startPhone();
