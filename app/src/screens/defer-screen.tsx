import type { ComponentType } from 'react';
import { AccountGate } from '../features/shell/account-gate';
import * as deferredScreens from './deferred-screens';

const SCREENS: Record<keyof typeof deferredScreens, ComponentType> = deferredScreens;

export function deferScreen(name: keyof typeof SCREENS): ComponentType {
  const Screen = SCREENS[name];
  return function DeferredScreen() {
    return (
      <AccountGate>
        <Screen />
      </AccountGate>
    );
  };
}
