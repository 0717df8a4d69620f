import { type ReactElement, useId } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import { type ChartGeometry } from '@/lib/chart/chartGeometry';
import { PLOT_HEIGHT } from '@/lib/chart/plotLayout';

import { GUIDE_APPEARANCE } from './guideAppearance';
import { GuideLine } from './GuideLine';

export const GAP_STROKE = {
  strokeWidth: 1.6,
  strokeDasharray: '3 5',
  strokeLinecap: 'round',
} as const;
/** Above this many points the steps are a few points wide, and a thick line would merge them. */
const MAX_THICK_LINE_POINT_COUNT = 120;

export function ChartCurve({ geometry }: { geometry: ChartGeometry }): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const { width, points, stepLine, guides } = geometry;
  const strokeWidth = points.length > MAX_THICK_LINE_POINT_COUNT ? 1.6 : 2.5;
  const fill = `url(#${gradientId})`;

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={Math.min(...points.map(({ y }) => y))}
          y2={PLOT_HEIGHT}
        >
          <Stop offset={0} stopColor={colors.accentFill} stopOpacity={0.3} />
          <Stop offset={1} stopColor={colors.accentFill} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={stepLine.fillPath} fill={fill} />
      <Path d={stepLine.gapFillPath} fill={fill} opacity={0.3} />
      {guides.map((guide) => (
        <GuideLine key={guide.kind} guide={guide} width={width} />
      ))}
      {/* Hides a guide under the connector, or the two dash patterns would merge. */}
      <Path
        d={stepLine.gapPath}
        fill="none"
        stroke={colors.card}
        strokeWidth={GAP_STROKE.strokeWidth}
      />
      <Path d={stepLine.gapPath} fill="none" stroke={colors.accentFill} {...GAP_STROKE} />
      <Path
        d={stepLine.linePath}
        fill="none"
        stroke={colors.accentFill}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {stepLine.isolatedPoints.map(({ date, x, y }) => (
        <Circle key={date} cx={x} cy={y} r={strokeWidth + 0.5} fill={colors.accentFill} />
      ))}
      {guides.map(
        ({ kind, marker }) =>
          marker && (
            <Circle
              key={kind}
              cx={marker.x}
              cy={marker.y}
              r={5}
              fill={colors[GUIDE_APPEARANCE[kind].color]}
              stroke={colors.card}
              strokeWidth={1.5}
            />
          ),
      )}
    </Svg>
  );
}
