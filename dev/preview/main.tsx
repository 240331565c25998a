import './fonts.css';
import './page.css';

import { createRoot } from 'react-dom/client';

import { App } from '../../app/src/App';

import { Frame } from './frame/Frame';
import { browserServices } from './standIns';
import { followTextSize } from './textSize';

/** Wider than any phone: the app is then shown in a frame, beside the dev controls. */
const WIDE_WINDOW = 760;

// Safari lacks this, which a phone has.
window.requestIdleCallback ??= work =>
  window.setTimeout(work, 1, { timeRemaining: () => 0 });

if (__DEV__) followTextSize();

createRoot(document.getElementById('root')!).render(
  innerWidth > WIDE_WINDOW ? <Frame /> : <App services={browserServices} />,
);
