export { RouteErrorBoundary as ErrorBoundary } from '../features/shell/error-screen';
export { RootLayout as default, ROUTER_SETTINGS as unstable_settings } from '../features/shell/root-layout';
