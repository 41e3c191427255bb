import { format } from 'date-fns/format';
import { useEffect, useState, type ReactElement } from 'react';

import { setDeviceState } from '../device/deviceStore';
import { Card } from './Card';
import { setServerClock } from './devApi';
import { useDeviceState } from './useDeviceState';

const STEP_SECONDS = { '+3 min': 180, '+1 h': 3600, '+1 day': 86_400, '+30 days': 30 * 86_400 };

export function ClockCard(): ReactElement {
  const { clockOffsetSeconds } = useDeviceState();
  const [realTime, setRealTime] = useState(Date.now);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    const timer = setInterval(() => setRealTime(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  async function setOffset(offsetSeconds: number): Promise<void> {
    try {
      await setServerClock(offsetSeconds);
      setDeviceState({ clockOffsetSeconds: offsetSeconds });
      setHasFailed(false);
    } catch {
      setHasFailed(true);
    }
  }

  return (
    <Card title="Clock of app and server">
      <div className="row">
        <strong>{format(realTime + clockOffsetSeconds * 1000, 'EEE d MMM yyyy, HH:mm')}</strong>
        <button onClick={() => setOffset(0)}>Reset</button>
      </div>
      <div className="row">
        {Object.entries(STEP_SECONDS).map(([label, seconds]) => (
          <button key={label} onClick={() => setOffset(clockOffsetSeconds + seconds)}>
            {label}
          </button>
        ))}
      </div>
      {hasFailed && <p role="alert">The server did not answer, so the clock has not moved.</p>}
    </Card>
  );
}
