import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from './button';
import { Text } from './text';

type SectionProps = {
  title: string;
  action?: ButtonProps;
  children: ReactNode;
};

export function Section({ title, action, children }: SectionProps) {
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-2">
        <Text variant="heading" className="flex-1">
          {title}
        </Text>
        {action && (
          <Button
            variant="ghost"
            size="sm"
            className="-my-2 -mr-3"
            {...action}
          />
        )}
      </View>
      {children}
    </View>
  );
}
