import type { Root } from 'react-dom/client';

import { Panel } from './Panel';
import './panel.css';

export function mountPanel(root: Root): void {
  root.render(<Panel />);
}
