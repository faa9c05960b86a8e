// The stock navigators hide a screen with `display: none`, which discards its layout: showing it again is slow.
import { Navigator, TabRouter } from 'expo-router';
import type { ParamListBase, StackNavigationState } from 'expo-router/react-navigation';
import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { Hideable } from '../../ui/hideable';
import { TabBar } from './tab-bar';

const CONTAINER_STYLE = { position: 'relative', flex: 1 } as const;
const FOCUSED_STYLE = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  contain: 'strict',
} as const;
const COVERED_STYLE = { ...FOCUSED_STYLE, zIndex: -1 } as const;

// These tabs need no request, so they are rendered ahead.
const PREFETCHED_TAB_NAMES = ['workouts', 'calendar'];
const PREFETCH_DELAY_MS = 500;

interface ScreensProps {
  /** The tabs that have not been opened yet. They are mounted only if they are also in `prefetchedNames`. */
  unvisitedNames?: readonly string[];
  prefetchedNames?: readonly string[];
}

function Screens({ unvisitedNames, prefetchedNames }: ScreensProps): ReactNode {
  const { state, descriptors, describe } = Navigator.useContext();
  const { preloadedRoutes = [] } = state as Partial<StackNavigationState<ParamListBase>>;
  const isMounted = (routeName: string): boolean =>
    !unvisitedNames?.includes(routeName) || Boolean(prefetchedNames?.includes(routeName));

  return (
    <div style={CONTAINER_STYLE}>
      {[...state.routes, ...preloadedRoutes].map((route, index) => (
        <div key={route.key} style={index === state.index ? FOCUSED_STYLE : COVERED_STYLE}>
          {isMounted(route.name) && (
            <Hideable isHidden={index !== state.index}>
              {(descriptors[route.key] ?? describe(route, true)).render()}
            </Hideable>
          )}
        </div>
      ))}
    </div>
  );
}

/** Has no state and no memoization, because `NavigationContent` must render exactly when its navigator does. */
function NavigatorContent({ children }: { children: ReactNode }): ReactNode {
  'use no memo';
  const { NavigationContent } = Navigator.useContext();
  return <NavigationContent>{children}</NavigationContent>;
}

export function StackNavigator(): ReactNode {
  return (
    <Navigator>
      <NavigatorContent>
        <Screens />
      </NavigatorContent>
    </Navigator>
  );
}

function TabScreens(): ReactNode {
  const { state, navigation } = Navigator.useContext();
  const selectedName = state.routes[state.index]?.name ?? '';
  const [unvisitedNames, setUnvisitedNames] = useState(state.routeNames);
  if (unvisitedNames.includes(selectedName)) setUnvisitedNames(unvisitedNames.filter((name) => name !== selectedName));

  const [prefetchedNames, setPrefetchedNames] = useState<string[]>();
  useEffect(() => {
    const prefetchTabs = (): void => startTransition(() => setPrefetchedNames(PREFETCHED_TAB_NAMES));
    // Once the service worker is ready, the chunk of these screens comes from its cache.
    const timeout = setTimeout(() => void navigator.serviceWorker?.ready.then(prefetchTabs), PREFETCH_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <>
      <Screens unvisitedNames={unvisitedNames} prefetchedNames={prefetchedNames} />
      <TabBar selectedRouteName={selectedName} navigation={navigation} />
    </>
  );
}

export function TabNavigator(): ReactNode {
  return (
    <Navigator router={TabRouter} routerOptions={{ backBehavior: 'history' }}>
      <NavigatorContent>
        <TabScreens />
      </NavigatorContent>
    </Navigator>
  );
}
