import { type ReactElement } from 'react';
import { Circle, G, Line } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import { type Guide } from '@/lib/chart/guides';

import { GUIDE_APPEARANCE } from './guideAppearance';

interface GuideLineProps {
  guide: Guide;
  width: number;
}

export function GuideLine({ guide, width }: GuideLineProps): ReactElement {
  const { kind, y, label, leaderX } = guide;
  const { color, dashPattern } = GUIDE_APPEARANCE[kind];
  const colorValue = useTheme().colors[color];

  return (
    <G stroke={colorValue} strokeOpacity={0.55}>
      <Line x2={width} y1={y} y2={y} strokeDasharray={dashPattern} />
      {leaderX !== undefined && (
        <>
          <Line x1={leaderX} x2={leaderX} y1={y} y2={label.top} />
          <Circle cx={leaderX} cy={y} r={2} fill={colorValue} />
        </>
      )}
    </G>
  );
}
