import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { ColorToken, Tone } from '@/lib/theme/palette';
import { useColors } from '@/lib/theme/theme';

const UNSQUEEZED = { flexShrink: 0 };

type IconProps = { as: LucideIcon; size?: number; color?: ColorToken };

/** Decorative: the control or text beside it carries the label. */
export function Icon({
  as: Glyph,
  size = 20,
  color = 'foreground',
}: IconProps) {
  const colors = useColors();
  return <Glyph size={size} color={colors[color]} style={UNSQUEEZED} />;
}

type IconDiscProps = { icon: LucideIcon; tone?: Tone; size?: number };

export function IconDisc({ icon, tone = 'accent', size = 34 }: IconDiscProps) {
  const colors = useColors();
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{
        width: size,
        height: size,
        backgroundColor: colors[`${tone}-disc`],
      }}
    >
      <Icon as={icon} size={Math.round(size * 0.52)} color={tone} />
    </View>
  );
}
