import { registerRootComponent } from 'expo';
import type { Device } from './device/device';
import { App } from './features/shell/app';

export function startApp(device: Device): void {
  const routes = require.context('./routes');
  registerRootComponent(() => <App device={device} routes={routes} />);
}
