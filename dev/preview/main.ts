import { createRoot } from 'react-dom/client';

import './fonts.css';

const MAX_PHONE_WIDTH = 600;

const root = createRoot(document.getElementById('root') as HTMLElement);

// A wide window shows the panel, whose iframe loads this page again at phone width.
if (window.innerWidth > MAX_PHONE_WIDTH) {
  const { mountPanel } = await import('./panel/mountPanel');
  mountPanel(root);
} else {
  const { mountApp } = await import('./mountApp');
  await mountApp(root);
}
