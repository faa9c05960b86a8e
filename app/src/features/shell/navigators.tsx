import { Stack } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useColors } from '../../ui/theme';
import { TabBar } from './tab-bar';

export function StackNavigator(): ReactNode {
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: useColors().background } }} />;
}

export function TabNavigator(): ReactNode {
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <TabBar selectedRouteName={state.routes[state.index]?.name} navigation={navigation} />
      )}
    />
  );
}
