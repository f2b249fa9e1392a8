import { type ReactNode, useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { water } from '../../../ui/index.ts';

/** The signature: a dive's outline, filled with water that darkens with depth. `line` runs from surface to surface. */
export function WaterFill({ line, strokeWidth }: { line: string; strokeWidth: number }): ReactNode {
  const id = `water${useId().replace(/\W/g, '')}`;
  return (
    <>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={water[0]} />
          <Stop offset="0.55" stopColor={water[1]} />
          <Stop offset="1" stopColor={water[2]} />
        </LinearGradient>
      </Defs>
      <Path d={`${line}Z`} fill={`url(#${id})`} />
      <Path
        d={line}
        fill="none"
        stroke={water[0]}
        strokeWidth={strokeWidth}
        strokeLinejoin="round"
        vectorEffect="non-scaling-stroke"
      />
    </>
  );
}
