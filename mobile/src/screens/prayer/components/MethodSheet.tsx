import type { ReactNode } from 'react';
import { BottomSheet } from '../../../components/BottomSheet';
import { OptionCard } from '../../../components/OptionCard';
import { OptionGroup } from '../../../components/OptionGroup';
import { prayerSettingsCopy } from '../../../i18n/prayer';
import { prayerSettingsStore } from '../../../store/prayerSettingsStore';
import { getDefaultMethod, PRAYER_METHODS, type PrayerMethod } from '../../../utils/prayerMethods';

interface MethodSheetProps {
  countryCode: string;
  selectedMethod: PrayerMethod;
  onClose: () => void;
}

export function MethodSheet({ countryCode, selectedMethod, onClose }: MethodSheetProps): ReactNode {
  const setSettings = prayerSettingsStore.useSetState();
  const defaultMethod = getDefaultMethod(countryCode);
  const methods = [defaultMethod, ...PRAYER_METHODS.filter(method => method !== defaultMethod)];

  function selectMethod(method: PrayerMethod): void {
    // The default is stored as null, so that it follows the location's country.
    setSettings({ method: method === defaultMethod ? null : method });
    onClose();
  }

  return (
    <BottomSheet title={prayerSettingsCopy.method} onClose={onClose}>
      <OptionGroup label={prayerSettingsCopy.method}>
        {methods.map(method => (
          <OptionCard
            key={method}
            {...prayerSettingsCopy.methods[method]}
            overline={method === defaultMethod ? prayerSettingsCopy.defaultMethod : undefined}
            isSelected={method === selectedMethod}
            onPress={() => selectMethod(method)}
          />
        ))}
      </OptionGroup>
    </BottomSheet>
  );
}
