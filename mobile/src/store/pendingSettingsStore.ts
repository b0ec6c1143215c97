import type { AccountSettings } from '../api/generated';
import { defineAccountStore } from './accountStore';

interface PendingSettingsState {
  /** Settings that are in effect on this phone and that the server has not confirmed yet. */
  settings: AccountSettings | null;
}

export const pendingSettingsStore = defineAccountStore<PendingSettingsState>({
  name: 'pendingSettings',
  version: 1,
  area: 'retained',
  initialState: { settings: null },
});
