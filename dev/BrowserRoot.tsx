import { App } from '@faseela/mobile/App';
import type { ReactNode } from 'react';
import { createBrowserServices } from './browser/createBrowserServices';
import { ignoreNativeDriverWarning } from './browser/nativeDriverWarning';
import { DemoSignIn } from './DemoSignIn';

ignoreNativeDriverWarning();

// Each end-to-end test passes the port of its own server, which has no demo accounts.
const testApiPort = new URLSearchParams(location.search).get('apiPort');
const services = createBrowserServices(`http://${location.hostname}:${testApiPort ?? 3000}`);

export default function BrowserRoot(): ReactNode {
  return <App services={services}>{testApiPort === null && <DemoSignIn />}</App>;
}
