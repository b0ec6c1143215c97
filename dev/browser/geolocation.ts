import type { Geolocation, LocationPermission } from '@faseela/mobile/src/services/geolocation';

const POSITION_OPTIONS = { timeout: 10_000, maximumAge: 5000 };

function getPosition(): Promise<GeolocationCoordinates | null> {
  return new Promise(resolve => {
    // The browser's own timeout does not run while its permission prompt is unanswered.
    setTimeout(() => resolve(null), POSITION_OPTIONS.timeout);
    navigator.geolocation.getCurrentPosition(
      position => resolve(position.coords),
      () => resolve(null),
      POSITION_OPTIONS,
    );
  });
}

async function getPermission(): Promise<LocationPermission> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? 'undetermined' : state;
}

export const browserGeolocation: Geolocation = {
  getPermission,
  // A browser prompts for the permission only when a position is requested.
  requestPermission: () => getPosition().then(getPermission),
  hasServicesEnabled: () => Promise.resolve(true),
  getPosition,
};
