import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<unknown>;
  deleteToken(): Promise<unknown>;
}

const service = 'faseela.token';

export const keychainTokenStorage: TokenStorage = {
  async readToken() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  // Readable after the first unlock, so that the background task can fetch notifications.
  writeToken: token =>
    setGenericPassword('token', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  deleteToken: () => resetGenericPassword({ service }),
};
