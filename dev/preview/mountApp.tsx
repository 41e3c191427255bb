import { App } from '@liasse/screens';
import type { Root } from 'react-dom/client';

import './app.css';
import { createControls } from './device/createControls';
import { setDeviceState } from './device/deviceStore';
import { simulateFontScale } from './device/simulateFontScale';
import { simulateOffline } from './device/simulateOffline';
import { createServices } from './standIns/createServices';
import { startNotificationTimer } from './standIns/notifications';

export async function mountApp(root: Root): Promise<void> {
  // On a phone the fonts exist before the first layout.
  await Promise.all([...document.fonts].map((font) => font.load()));
  const services = await createServices();
  setDeviceState({ appStatus: 'active' });
  simulateOffline();
  simulateFontScale();
  startNotificationTimer();
  window.liasseDevice = createControls();
  root.render(<App services={services} />);
}
