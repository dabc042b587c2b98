import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabDock } from '@/components/shell/TabDock';
import { tabFrame } from '@/components/shell/ScreenFrame';
import type { TabParams } from '@/lib/navigation/routes';

import { tabScreens } from './screens';

const Tabs = createBottomTabNavigator<TabParams>();

function renderDock(props: BottomTabBarProps): ReactElement {
  return <TabDock {...props} icons={tabScreens.map(tab => tab.icon)} />;
}

export function MainTabs() {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator
      tabBar={renderDock}
      screenLayout={tabFrame}
      screenOptions={{ headerShown: false }}
    >
      {tabScreens.map(({ name, component, title }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: t(title) }}
        />
      ))}
    </Tabs.Navigator>
  );
}
