import { API_ORIGIN } from '../apiOrigin';

export interface RecordedMessage {
  channel: string;
  recipient: string;
  subject: string | null;
  text: string;
}

async function callDevRoute(path: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(`${API_ORIGIN}/dev/${path}`, init);
  if (!response.ok) throw new Error(`/dev/${path} returned status ${response.status}.`);
  return response;
}

export async function fetchMessages(): Promise<RecordedMessage[]> {
  const { items } = await (await callDevRoute('messages')).json();
  return items;
}

export async function setServerClock(offsetSeconds: number): Promise<void> {
  await callDevRoute('clock', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ offsetSeconds }),
  });
}
