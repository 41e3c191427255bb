import { useRef, type ReactElement } from 'react';

import type { DeviceControls } from '../device/types';
import { eraseKeyValueStorage } from '../standIns/keyValueStorage';
import { ClockCard } from './ClockCard';
import { LoginsCard } from './LoginsCard';
import { MessagesCard } from './MessagesCard';
import { NotificationsCard } from './NotificationsCard';
import { OutputsCard } from './OutputsCard';
import { DeviceCard, PromptsCard } from './SettingsCards';

export function Panel(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);

  function getControls(): DeviceControls | undefined {
    return frameRef.current?.contentWindow?.liasseDevice;
  }

  function restartApp(): void {
    frameRef.current?.contentWindow?.location.reload();
  }

  async function eraseDevice(): Promise<void> {
    await eraseKeyValueStorage();
    localStorage.clear();
    location.reload();
  }

  return (
    <main className="preview">
      <iframe ref={frameRef} className="phone" title="Liasse" src="/" allow="clipboard-write" />
      <aside>
        <header>
          <h1>Liasse preview</h1>
          <button onClick={restartApp}>Restart app</button>
          <button onClick={() => void eraseDevice()}>Erase phone</button>
        </header>
        <div className="columns">
          <div>
            <DeviceCard onLanguageChange={restartApp} />
            <ClockCard />
            <PromptsCard />
          </div>
          <div>
            <LoginsCard />
            <NotificationsCard onPress={(id) => getControls()?.pressNotification(id)} />
            <MessagesCard onOpenAppLink={(url) => getControls()?.openLink(url)} />
            <OutputsCard />
          </div>
        </div>
      </aside>
    </main>
  );
}
