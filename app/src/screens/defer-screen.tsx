import type { ComponentType } from 'react';
import { SessionsGate } from '../features/shell/sessions-gate';
import * as deferredScreens from './deferred-screens';

const SCREENS: Record<keyof typeof deferredScreens, ComponentType> = deferredScreens;

export function deferScreen(name: keyof typeof SCREENS): ComponentType {
  const Screen = SCREENS[name];
  return function DeferredScreen() {
    return (
      <SessionsGate>
        <Screen />
      </SessionsGate>
    );
  };
}
