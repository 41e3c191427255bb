import { useEffect, useState, type ReactElement } from 'react';

import { API_ORIGIN } from '../apiOrigin';
import { Card } from './Card';
import { fetchMessages, type RecordedMessage } from './devApi';
import { LinkedText } from './LinkedText';

const POLL_INTERVAL_MS = 2000;
const MAX_MESSAGE_COUNT = 10;

interface MessagesCardProps {
  onOpenAppLink: (url: string) => void;
}

export function MessagesCard({ onOpenAppLink }: MessagesCardProps): ReactElement {
  const [messages, setMessages] = useState<RecordedMessage[] | null>([]);

  useEffect(() => {
    const loadMessages = (): void =>
      void fetchMessages().then(setMessages, () => setMessages(null));
    loadMessages();
    const timer = setInterval(loadMessages, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <Card title="E-mail and SMS">
      {messages === null && <p role="alert">The server at {API_ORIGIN} does not answer.</p>}
      {messages?.length === 0 && <p>Messages that the server sends appear here.</p>}
      {messages?.slice(0, MAX_MESSAGE_COUNT).map(({ channel, recipient, subject, text }, index) => (
        <details key={messages.length - index} className="item" open={index === 0}>
          <summary>
            <strong>{subject || channel.toUpperCase()}</strong> <small>to {recipient}</small>
          </summary>
          <LinkedText text={text} onOpenAppLink={onOpenAppLink} />
        </details>
      ))}
    </Card>
  );
}
