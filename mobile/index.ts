import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './App';
import { deliverNotificationsInBackground } from './src/notifications/delivery';
import { defineBackgroundTask } from './src/services/backgroundTask';
import { createNativeServices } from './src/services/createNativeServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');
}

// The origin has no trailing slash, which would be doubled in each request's path.
const services = createNativeServices(new URL(apiUrl).origin);
defineBackgroundTask(() => deliverNotificationsInBackground(services));

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
