import { createRoot } from 'react-dom/client';
import { PhoneFrame } from './PhoneFrame';

const phoneIds = (
  new URLSearchParams(location.search).get('phones') ?? 'admin,station,employee'
).split(',');

createRoot(document.getElementById('root')!).render(
  phoneIds.map(phoneId => <PhoneFrame key={phoneId} phoneId={phoneId} />),
);
