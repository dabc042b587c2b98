import { excerptOf } from '@hk-life-q/rules';
import { View } from 'react-native';

import type { Tone } from '@/lib/theme/palette';
import { useColors } from '@/lib/theme/theme';
import { capTextScale } from '@/lib/ui/host';

import { Text } from './text';

const AVATAR_TONES: Tone[] = [
  'orange',
  'amber',
  'green',
  'teal',
  'blue',
  'indigo',
  'purple',
  'pink',
];

function toneOf(name: string): Tone {
  const sum = [...name].reduce((total, part) => total + part.charCodeAt(0), 0);
  return AVATAR_TONES[sum % AVATAR_TONES.length] ?? 'accent';
}

type AvatarProps = { name: string; size?: number };

/** Decorative: show the name beside it. */
export function Avatar({ name, size = 36 }: AvatarProps) {
  const colors = useColors();
  const tone = toneOf(name);
  const fontSize = Math.round(size * 0.42);
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{
        width: size,
        height: size,
        backgroundColor: colors[`${tone}-disc`],
      }}
    >
      <Text
        variant="strong"
        color={tone}
        // A picture of a letter, which has to stay inside its disc.
        {...capTextScale(fontSize, 1)}
        style={{ fontSize, lineHeight: size * 0.6 }}
      >
        {excerptOf(name, 1).replace(/…$/, '').toUpperCase()}
      </Text>
    </View>
  );
}
