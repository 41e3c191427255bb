import { mixColors } from '@liasse/design-tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '../theme/theme';

export function Logo({ size = 40 }: { size?: number }): ReactElement {
  const { brand, paper, accent } = useTheme().colors;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={15} fill={brand} />
        <Rect
          x={19}
          y={13}
          width={27}
          height={37}
          rx={3.5}
          fill={paper}
          opacity={0.45}
          transform="rotate(12 32 46)"
        />
        <Path
          d="M19.5 14H35l8 8v25.5a3.5 3.5 0 0 1-3.5 3.5h-20a3.5 3.5 0 0 1-3.5-3.5v-30a3.5 3.5 0 0 1 3.5-3.5z"
          fill={paper}
        />
        <Path d="M35 14l8 8h-6a2 2 0 0 1-2-2z" fill={mixColors(paper, brand, 0.32)} />
        <Path d="M21 14h7v16l-3.5-3-3.5 3z" fill={accent} />
        <Path d="M22 37h15M22 43h9" stroke={brand} strokeWidth={2.5} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
