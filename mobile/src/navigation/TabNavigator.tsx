import type { ReactNode } from 'react';
import { Tab } from './stack';
import { TabBar } from './TabBar';

export function TabNavigator({ children }: { children: ReactNode }): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      {children}
    </Tab.Navigator>
  );
}
