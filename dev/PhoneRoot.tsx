import { App } from '@faseela/mobile/App';
import { deliverNotificationsInBackground } from '@faseela/mobile/src/notifications/delivery';
import { defineBackgroundTask } from '@faseela/mobile/src/services/backgroundTask';
import { createNativeServices } from '@faseela/mobile/src/services/createNativeServices';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { DemoSignIn } from './DemoSignIn';

// The dev server runs on the computer that serves the bundle.
const metroHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const services = createNativeServices(`http://${metroHost}:3000`);
defineBackgroundTask(() => deliverNotificationsInBackground(services));

export default function PhoneRoot(): ReactNode {
  return (
    <App services={services}>
      <DemoSignIn />
    </App>
  );
}
