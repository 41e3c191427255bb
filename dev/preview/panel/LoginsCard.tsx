import type { ReactElement } from 'react';

import accounts from '../../accounts.json';
import { Card } from './Card';

export function LoginsCard(): ReactElement {
  return (
    <Card title="Test logins">
      {accounts.map(({ scenario, email, password, fullName }) => (
        <div key={email} className="item">
          <strong>
            {fullName} <small>{scenario} account</small>
          </strong>
          {[email, password].map((text) => (
            <button
              key={text}
              className="link"
              title="Copy"
              onClick={() => navigator.clipboard.writeText(text)}
            >
              {text}
            </button>
          ))}
        </div>
      ))}
    </Card>
  );
}
