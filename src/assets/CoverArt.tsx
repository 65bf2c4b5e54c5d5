import {memo, useId} from 'react';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';

import type {CoverPalette} from './coverPalettes';

const SILHOUETTE_COLOR = '#141B33';
const FLAG_COLOR = '#FF8C00';

interface Props {
  palette: CoverPalette;
  isMirrored: boolean;
}

function RiderSilhouette() {
  return (
    <G
      transform="translate(186 82) rotate(-20 32 32)"
      fill="none"
      stroke={SILHOUETTE_COLOR}
      strokeLinecap="round"
      strokeLinejoin="round">
      <Circle cx={10} cy={40} r={10} strokeWidth={4.5} />
      <Circle cx={56} cy={40} r={10} strokeWidth={4.5} />
      <Path
        d="M10 40L28 36M56 40L45 15L41 13M47 24Q56 21 64 25"
        strokeWidth={3.2}
      />
      <Path
        d="M2 22L22 25H34L43 20L46 28L37 39L26 38L20 29zM40-9H49"
        fill={SILHOUETTE_COLOR}
        strokeWidth={2}
      />
      <Path d="M29 35L32 23L21 13L33 1L38 10L43 13" strokeWidth={5.5} />
      <Path d="M22 13L32 2" strokeWidth={9} />
      <Circle cx={39} cy={-5} r={4} fill={SILHOUETTE_COLOR} strokeWidth={4} />
    </G>
  );
}

/** A rider over a jump. The picture covers its parent. */
function CoverIllustration({palette, isMirrored}: Props) {
  const skyId = useId();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 400 240"
      preserveAspectRatio="xMidYMid slice">
      <Defs>
        <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={palette.sky[0]} />
          <Stop offset="0.75" stopColor={palette.sky[1]} />
        </LinearGradient>
      </Defs>
      <Rect width={400} height={240} fill={`url(#${skyId})`} />
      <G transform={isMirrored ? 'translate(400 0) scale(-1 1)' : 'scale(1)'}>
        <Circle cx={222} cy={106} r={52} fill={palette.sun} opacity={0.75} />
        <Path
          d="M0 140L52 104L96 128L150 92L214 146L286 110L340 134L400 100V240H0z"
          fill={palette.mountains}
          opacity={0.8}
        />
        <Path
          d="M0 166Q70 138 150 162T290 156T400 150V240H0z"
          fill={palette.hills}
        />
        {palette.hasTrees && (
          <Path
            d="M18 128l-13 40h26zM40 134l-13 40h26zM58 140l-13 40h26zM300 128l-13 40h26zM326 118l-13 40h26zM350 126l-13 40h26zM378 116l-13 40h26z"
            fill={palette.hills}
          />
        )}
        <Path
          d="M0 204Q70 204 112 176Q136 158 150 146L166 148Q190 190 232 190Q262 190 290 164H318Q356 196 400 198V240H0z"
          fill={palette.dirt}
        />
        <Path
          d="M0 222Q90 222 146 176M0 232Q100 230 152 186M300 180Q350 214 400 214"
          fill="none"
          stroke={palette.ruts}
          strokeWidth={2.5}
          opacity={0.45}
        />
        <Path d="M0 232Q120 214 220 224T400 220V240H0z" fill={palette.ruts} />
        <Path
          d="M158 138h.1M168 132h.1M152 129h.1M178 130h.1M163 122h.1M144 136h.1"
          stroke={palette.dirt}
          strokeWidth={5}
          strokeLinecap="round"
          opacity={0.8}
        />
        <RiderSilhouette />
        <Path d="M304 164V134" stroke={SILHOUETTE_COLOR} strokeWidth={1.8} />
        <Path d="M304 134l17 5l-17 6z" fill={FLAG_COLOR} />
      </G>
    </Svg>
  );
}

export const CoverArt = memo(CoverIllustration);
