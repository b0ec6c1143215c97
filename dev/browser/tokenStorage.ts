import type { TokenStorage } from '@faseela/mobile/src/services/tokenStorage';

const TOKEN_KEY = 'keychain:token';

export const browserTokenStorage: TokenStorage = {
  readToken: () => Promise.resolve(localStorage.getItem(TOKEN_KEY)),
  writeToken: token => Promise.resolve(localStorage.setItem(TOKEN_KEY, token)),
  deleteToken: () => Promise.resolve(localStorage.removeItem(TOKEN_KEY)),
};
