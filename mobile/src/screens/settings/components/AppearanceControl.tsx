import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useRuntime } from '../../../hooks/useRuntime';
import { settingsCopy } from '../../../i18n/settings';

export function AppearanceControl(): ReactNode {
  const { appearanceStore } = useRuntime();
  const selectedAppearance = useStore(appearanceStore, state => state.appearance);
  return (
    <SegmentedControl
      label={settingsCopy.appearance}
      options={settingsCopy.appearanceOptions}
      value={selectedAppearance}
      onChange={appearance => appearanceStore.setState({ appearance })}
    />
  );
}
