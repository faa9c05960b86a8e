import type { ComponentType } from 'react';
import { AccountGate } from '../features/shell/account-gate';
import { createChunkHook } from '../ui/chunk';
import { LoadingState } from '../ui/states';
import type * as Screens from './deferred-screens';

const useScreens = createChunkHook(() => import('./deferred-screens'));

export function deferScreen(name: keyof typeof Screens): ComponentType {
  return function DeferredScreen() {
    const Screen = useScreens()?.[name];
    return Screen ? (
      <AccountGate>
        <Screen />
      </AccountGate>
    ) : (
      <LoadingState />
    );
  };
}
