const TOKEN_KEY = 'preview.token';

/** A `tokenStore` adapter on localStorage, since a browser has no keychain. */
export const browserTokenStore = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async token => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
