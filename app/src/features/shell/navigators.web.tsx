// The stock navigators hide a screen with `display: none`, which discards its layout: showing it again is slow,
// and a FlashList in it measures its rows as 0 high and mounts them all.
import { Navigator, TabRouter } from 'expo-router';
import type { ParamListBase, StackNavigationState } from 'expo-router/react-navigation';
import { useState, type CSSProperties, type ReactNode } from 'react';
import { TabBar } from './tab-bar';

const CONTAINER_STYLE = { position: 'relative', flex: 1 } as const;
const FOCUSED_STYLE = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  contain: 'strict',
} as const;
const COVERED_STYLE = { ...FOCUSED_STYLE, contentVisibility: 'hidden', zIndex: -1 } as const;
// Unlike a covered screen, a prefetched one is laid out in advance.
const PREFETCHED_STYLE = { ...FOCUSED_STYLE, visibility: 'hidden' } as const;

/** @param isMounted Lets a tab mount on its first visit. */
function Screens({ isMounted }: { isMounted?: (routeKey: string) => boolean }): ReactNode {
  const { state, descriptors, describe, NavigationContent } = Navigator.useContext();
  const { preloadedRoutes = [] } = state as Partial<StackNavigationState<ParamListBase>>;
  function getStyle(routeIndex: number): CSSProperties {
    if (routeIndex === state.index) return FOCUSED_STYLE;
    return routeIndex < state.routes.length ? COVERED_STYLE : PREFETCHED_STYLE;
  }

  return (
    <NavigationContent>
      <div style={CONTAINER_STYLE}>
        {[...state.routes, ...preloadedRoutes].map((route, index) => (
          <div key={route.key} style={getStyle(index)}>
            {isMounted?.(route.key) !== false && (descriptors[route.key] ?? describe(route, true)).render()}
          </div>
        ))}
      </div>
    </NavigationContent>
  );
}

export function StackNavigator(): ReactNode {
  return (
    <Navigator>
      <Screens />
    </Navigator>
  );
}

function TabScreens(): ReactNode {
  const { state, navigation } = Navigator.useContext();
  const selectedRoute = state.routes[state.index];
  const [visitedKeys, setVisitedKeys] = useState<string[]>([]);
  if (selectedRoute && !visitedKeys.includes(selectedRoute.key)) setVisitedKeys([...visitedKeys, selectedRoute.key]);
  return (
    <>
      <Screens isMounted={(routeKey) => visitedKeys.includes(routeKey)} />
      <TabBar selectedRouteName={selectedRoute?.name} navigation={navigation} />
    </>
  );
}

export function TabNavigator(): ReactNode {
  return (
    <Navigator router={TabRouter} routerOptions={{ backBehavior: 'history' }}>
      <TabScreens />
    </Navigator>
  );
}
