import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CrashBoundary } from '@/components/ui/crash-boundary';
import { InTabsContext } from '@/hooks/ui/use-bottom-room';

type ScreenFrameProps = { children: ReactNode; inTabs: boolean };

/** What stands round every screen: the safe area and an error boundary. */
function ScreenFrame({ children, inTabs }: ScreenFrameProps) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      role="main"
      className="flex-1 bg-background"
      style={{
        paddingTop: inTabs ? top : 0,
        paddingLeft: left,
        paddingRight: right,
      }}
    >
      <InTabsContext value={inTabs}>
        <CrashBoundary>{children}</CrashBoundary>
      </InTabsContext>
    </View>
  );
}

type Framed = { children: ReactNode };

export function tabFrame({ children }: Framed): ReactElement {
  return <ScreenFrame inTabs>{children}</ScreenFrame>;
}

export function stackFrame({ children }: Framed): ReactElement {
  return <ScreenFrame inTabs={false}>{children}</ScreenFrame>;
}
