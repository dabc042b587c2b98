import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useColors } from '@/lib/theme/theme';

const WIDTH = 360;
const HEIGHT = 92;
const SHORE = 74;

/** The left edge, width and height of each plain tower. */
const TOWERS = [
  [6, 14, 16],
  [22, 10, 25],
  [34, 16, 19],
  [54, 11, 30],
  [67, 15, 14],
  [118, 13, 21],
  [133, 10, 33],
  [145, 16, 24],
  [186, 12, 28],
  [200, 15, 18],
  [217, 11, 36],
  [254, 14, 26],
  [270, 10, 39],
  [282, 16, 21],
  [302, 12, 31],
  [316, 15, 17],
  [333, 11, 27],
  [346, 14, 20],
] as const;

/** Victoria Harbour from Kowloon: the Peak, the towers, a ferry and a red-sailed junk. */
export function HarbourScene() {
  const colors = useColors();
  return (
    <View aria-hidden style={{ aspectRatio: WIDTH / HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Circle cx={318} cy={22} r={15} fill={colors['amber-disc']} />
        <Path
          d="M0 52C36 36 62 44 100 38S168 16 208 26 262 14 296 26 340 40 360 36V92H0Z"
          fill={colors['accent-disc']}
        />
        <G fill={colors.primary} opacity={0.3}>
          {TOWERS.map(([x, width, height]) => (
            <Rect
              key={x}
              x={x}
              y={SHORE - height}
              width={width}
              height={height}
              rx={1}
            />
          ))}
        </G>
        <G fill={colors.primary} opacity={0.62}>
          <Path d="M84 74V66Q92 56 101 63Q108 57 116 65V74Z" />
          <Path d="M165 74V40L173 31V22H174V30L178 25V14H179V24L182 21V74Z" />
          <Path d="M232 74V26L234 24V14Q241 3 248 14V24L250 26V74Z" />
        </G>
        <Path
          d="M165 74L182 57L165 40H182L165 57L182 74M238 16V74M244 16V74"
          fill="none"
          stroke={colors['accent-soft']}
          strokeWidth={0.8}
        />
        <Rect
          y={SHORE}
          width={WIDTH}
          height={HEIGHT - SHORE}
          fill={colors['accent-disc']}
        />
        <Path
          d="M14 84H36M108 82H128M140 87H172M204 81H220M330 85H350"
          stroke={colors['accent-soft']}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
        <Path
          d="M62 78V54Q73 58 74 78ZM60 78V61Q52 65 51 78ZM76 77V65Q82 68 82 77Z"
          fill={colors.destructive}
        />
        <Path d="M46 79H78L86 77L81 86H52Z" fill={colors.accent} />
        <Rect x={281} y={70} width={4} height={6} fill={colors.accent} />
        <Rect
          x={268}
          y={75}
          width={30}
          height={7}
          rx={2.5}
          fill={colors['on-scrim']}
        />
        <Path
          d="M272 78.5H295"
          stroke={colors.primary}
          strokeWidth={2}
          strokeDasharray="2.5 1.5"
        />
        <Path d="M264 82H302L298 87H268Z" fill={colors.accent} />
      </Svg>
    </View>
  );
}
