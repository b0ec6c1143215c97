import { useEffect, useEffectEvent, useState } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useServices } from '../../hooks/useRuntime';
import { locationStore, type SavedLocation } from '../../store/locationStore';
import type { City } from '../../utils/cityList';
import {
  locateDevice,
  resolveDeviceLocation,
  type LocationFailure,
} from '../../utils/deviceLocation';

export interface LocationPicker {
  location: SavedLocation | null;
  isOpen: boolean;
  isLocating: boolean;
  failure: LocationFailure | null;
  openPicker: () => void;
  closePicker: () => void;
  /** Asks for the permission if necessary. A failure opens the picker. */
  requestDeviceLocation: () => void;
  selectCity: (city: City) => void;
}

/**
 * The state of a CityPicker. Unless a city is saved, the position is refreshed without a prompt
 * whenever the screen becomes active. With `isLocationRequired`, the picker opens by itself if that
 * fails and no location is saved.
 */
export function useLocationPicker({ isLocationRequired = false } = {}): LocationPicker {
  const { geolocation } = useServices();
  const store = locationStore.getStore(useAccount());
  const location = locationStore.useSelector(state => state.location);
  const isScreenActive = useIsScreenActive();
  const [isOpen, setIsOpen] = useState(false);
  const [isLocating, setIsLocating] = useState(location === null);
  const [failure, setFailure] = useState<LocationFailure | null>(null);

  async function saveDeviceLocation(canPrompt: boolean): Promise<LocationFailure | null> {
    const result = await locateDevice(geolocation, { canPrompt });
    const latestLocation = store.getState().location;
    const wasCitySelectedMeanwhile =
      latestLocation !== location && latestLocation?.source === 'city';
    if (wasCitySelectedMeanwhile || result.status === 'not_asked') {
      return null;
    }
    if (result.status === 'found') {
      store.setState({ location: resolveDeviceLocation(result.coordinates, latestLocation) });
      return null;
    }
    return result.status;
  }

  function finishRequest(requestFailure: LocationFailure | null): void {
    setIsLocating(false);
    setFailure(requestFailure);
    setIsOpen(requestFailure !== null);
  }

  const refreshLocation = useEffectEvent(() => {
    if (location?.source === 'city') {
      return;
    }
    void saveDeviceLocation(false).then(refreshFailure => {
      setIsLocating(false);
      if (location === null && store.getState().location !== null) {
        finishRequest(null);
      } else if (location === null && isLocationRequired && refreshFailure) {
        finishRequest(refreshFailure);
      }
    });
  });

  useEffect(() => {
    if (isScreenActive) {
      refreshLocation();
    }
  }, [isScreenActive]);

  return {
    location,
    isOpen,
    isLocating,
    failure,
    openPicker: () => setIsOpen(true),
    closePicker: () => finishRequest(null),
    requestDeviceLocation() {
      setIsLocating(true);
      void saveDeviceLocation(true).then(finishRequest);
    },
    selectCity({ name, countryCode, latitude, longitude }) {
      store.setState({
        location: { source: 'city', cityName: name, countryCode, latitude, longitude },
      });
      finishRequest(null);
    },
  };
}
