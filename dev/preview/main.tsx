import {createRoot} from 'react-dom/client';

import {FingerSurface} from '@/components/FingerSurface';
import {createCore} from '@/core/createCore';

import App from '../../App';
import {focusElement} from './browser';
import {BrowserPhone} from './BrowserPhone';
import {Panel} from './Panel';
import {themesAt} from './themesAt';
import {Walker} from './Walker';

const query = new URLSearchParams(location.search);
const screen = document.getElementById('phone')!;
screen.style.width = `${query.get('width') ?? 390}px`;
screen.style.height = `${query.get('height') ?? 780}px`;

const phone = new BrowserPhone();
const core = createCore(phone.ports());

createRoot(screen).render(
  <App
    core={core}
    Surface={FingerSurface}
    moveFocus={focusElement}
    themes={themesAt(Number(query.get('text') ?? 100))}
  />,
);
createRoot(document.getElementById('panel')!).render(
  <Panel phone={phone} core={core} walker={new Walker(phone)} />,
);
