import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

type TabHeaderProps = { title: string; actions?: ReactNode };

export function TabHeader({ title, actions }: TabHeaderProps) {
  return (
    <View className="min-h-16 flex-row flex-wrap items-center justify-end gap-2 px-4 pb-2 pt-3">
      <Text
        variant="display"
        numberOfLines={1}
        adjustsFontSizeToFit
        className="max-w-full shrink grow"
      >
        {title}
      </Text>
      {/* With large text they drop below the title, rather than squeeze it. */}
      <View className="flex-row items-center gap-2">{actions}</View>
    </View>
  );
}
