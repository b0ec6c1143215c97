import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { PrivacyNote } from '../../../components/PrivacyNote';
import { locationCopy } from '../../../i18n/location';
import type { LocationPicker } from '../useLocationPicker';
import { DeviceLocationButton } from './DeviceLocationButton';

interface LocationPromptProps {
  picker: LocationPicker;
  title: string;
  message: string;
  art?: ReactNode;
}

/** Explains why a location is needed before the system asks for the permission. */
export function LocationPrompt({ picker, ...content }: LocationPromptProps): ReactNode {
  return (
    <>
      <EmptyState {...content} />
      <DeviceLocationButton picker={picker} variant="primary" />
      <Button variant="secondary" label={locationCopy.chooseCity} onPress={picker.openPicker} />
      <PrivacyNote message={locationCopy.privacy} />
    </>
  );
}
