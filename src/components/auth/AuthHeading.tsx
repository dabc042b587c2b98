import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { IconDisc } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

type AuthHeadingProps = { icon: LucideIcon; title: string; hint?: string };

export function AuthHeading({ icon, title, hint }: AuthHeadingProps) {
  return (
    <View className="gap-1.5 pt-2">
      <IconDisc icon={icon} size={48} />
      <Text variant="title" className="pt-2">
        {title}
      </Text>
      {hint && <Text color="muted-foreground">{hint}</Text>}
    </View>
  );
}
