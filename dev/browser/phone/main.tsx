import {createRoot} from 'react-dom/client';
import {phoneName} from '../phoneName';
import {startPhone} from './devPhone';
import {SystemBars} from './SystemBars';

document.documentElement.lang = navigator.language;

window.devPhone = startPhone(phoneName);
void window.devPhone.then(phone =>
  createRoot(document.getElementById('system-bars')!).render(
    <SystemBars phone={phone} />,
  ),
);
