import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { locationCopy } from '../../../i18n/location';
import type { LocationPicker } from '../useLocationPicker';

interface DeviceLocationButtonProps {
  picker: LocationPicker;
  variant: 'primary' | 'secondary';
}

export function DeviceLocationButton({ picker, variant }: DeviceLocationButtonProps): ReactNode {
  return (
    <Button
      variant={variant}
      icon="map-pin"
      label={picker.isLocating ? locationCopy.locating : locationCopy.useMyLocation}
      isLoading={picker.isLocating}
      onPress={picker.requestDeviceLocation}
    />
  );
}
