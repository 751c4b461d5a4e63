import {ApiError} from '../services/apiError';

/**
 * Binds an operation to the current sign-in, so that a response arriving after
 * a sign-out, a reset or another sign-in changes nothing.
 *
 * @param {import('./createAppStore').SliceContext} context
 */
export function captureSession({get, adapters}) {
  const {sessionNumber} = get();

  function assertCurrent() {
    if (get().sessionNumber !== sessionNumber) {
      throw new ApiError({
        code: 'canceled',
        message: `session ${sessionNumber} has ended`,
      });
    }
  }

  async function readToken() {
    const token = await adapters.tokenStore.getToken();
    assertCurrent();
    if (token === null) {
      throw new ApiError({code: 'unauthorized', message: 'no token is stored'});
    }
    return token;
  }

  /**
   * Resolves to `send(token)`. Rejects with `unauthorized` when the token is
   * missing or refused, and with `canceled` when the session has ended.
   */
  async function sendRequest(send) {
    if (get().record.account === null) {
      throw new ApiError({code: 'unauthorized', message: 'account is null'});
    }
    try {
      const response = await send(await readToken());
      assertCurrent();
      return response;
    } catch (error) {
      assertCurrent();
      if (error.code === 'unauthorized') {
        await get().expireSession();
      }
      throw error;
    }
  }

  return {assertCurrent, sendRequest};
}
