import type { ComponentType } from 'react';
import * as deferredScreens from './deferred-screens';

const SCREENS: Record<keyof typeof deferredScreens, ComponentType> = deferredScreens;

export function deferScreen(name: keyof typeof SCREENS): ComponentType {
  return SCREENS[name];
}
