/**
 * Creates an in-memory `tokenStore` adapter.
 *
 * @param {string | null} [initialToken]
 */
export function createFakeTokenStore(initialToken = null) {
  let storedToken = initialToken;
  return {
    getToken: async () => storedToken,
    async setToken(token) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
}
