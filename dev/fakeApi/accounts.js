import {customAlphabet, nanoid} from 'nanoid/non-secure';

import {
  createEmptyResponse,
  createErrorResponse,
  createJsonResponse,
} from './responses';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const RESET_CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_RESET_ATTEMPT_COUNT = 5;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_BYTES = 72;

const generateResetCode = customAlphabet('0123456789', 8);
const normalizeEmail = email => email.trim().toLowerCase();

/** Counts events per email, and refuses once `maxCount` of them are within `windowMs`. */
function createRateLimit(maxCount, windowMs) {
  let events = [];
  return {
    clearEvents(email) {
      events = events.filter(event => event.email !== email);
    },
    recordEvent: email =>
      events.push({email, expiresAtMs: Date.now() + windowMs}),
    getRefusal(email) {
      const counted = events.filter(
        event => event.email === email && event.expiresAtMs > Date.now(),
      );
      if (counted.length < maxCount) {
        return null;
      }
      const retryAfterSeconds = Math.ceil(
        (counted[0].expiresAtMs - Date.now()) / 1000,
      );
      return createErrorResponse('rate_limited', {retryAfterSeconds});
    },
  };
}

function isValidPassword(password) {
  return (
    [...password].length >= MIN_PASSWORD_LENGTH &&
    new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES
  );
}

/** Wraps a handler of a body with an email and an optional password in their validation. */
function requireValidBody(handleBody) {
  return ({body}) => {
    const email = normalizeEmail(body.email);
    if (!/^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email)) {
      return createErrorResponse('invalid_email');
    }
    if ('password' in body && !isValidPassword(body.password)) {
      return createErrorResponse('invalid_password');
    }
    return handleBody({...body, email});
  };
}

/** Creates the in-memory accounts and their routes. */
export function createAccountService() {
  const accountsByEmail = new Map();
  const accountsByToken = new Map();
  const loginLimit = createRateLimit(10, 15 * MINUTE_MS);
  const resetLimits = [
    createRateLimit(1, MINUTE_MS),
    createRateLimit(5, DAY_MS),
  ];

  const findAccount = email => accountsByEmail.get(normalizeEmail(email));

  function createSession(account) {
    const token = nanoid();
    accountsByToken.set(token, account);
    return {token, account: {uid: account.uid, email: account.email}};
  }

  function createAccount({email, password}) {
    const account = {
      uid: nanoid(),
      email: normalizeEmail(email),
      password,
      reset: null,
      backup: null,
    };
    accountsByEmail.set(account.email, account);
    return createSession(account);
  }

  function revokeSessions(email) {
    for (const [token, account] of accountsByToken) {
      if (account === findAccount(email)) {
        accountsByToken.delete(token);
      }
    }
  }

  /** Wraps a handler, which receives the request with its `account` and `token`. */
  function requireSession(handleRequest) {
    return request => {
      const token = request.headers.authorization?.replace('Bearer ', '');
      const account = accountsByToken.get(token);
      return account
        ? handleRequest({...request, account, token})
        : createErrorResponse('unauthorized');
    };
  }

  function register(credentials) {
    return findAccount(credentials.email)
      ? createErrorResponse('email_taken')
      : createJsonResponse(201, createAccount(credentials));
  }

  function login({email, password}) {
    const refusal = loginLimit.getRefusal(email);
    if (refusal) {
      return refusal;
    }
    const account = findAccount(email);
    if (account?.password !== password) {
      loginLimit.recordEvent(email);
      return createErrorResponse('invalid_credentials');
    }
    return createJsonResponse(200, createSession(account));
  }

  function logout({token}) {
    accountsByToken.delete(token);
    return createEmptyResponse();
  }

  function requestReset({email}) {
    const refusal = resetLimits
      .map(limit => limit.getRefusal(email))
      .find(Boolean);
    if (refusal) {
      return refusal;
    }
    resetLimits.forEach(limit => limit.recordEvent(email));
    const account = findAccount(email);
    if (account) {
      const expiresAtMs = Date.now() + RESET_CODE_LIFETIME_MS;
      account.reset = {code: generateResetCode(), expiresAtMs, attemptCount: 0};
    }
    return createEmptyResponse();
  }

  function confirmReset({email, code, password}) {
    const account = findAccount(email);
    const reset = account?.reset;
    if (
      !reset ||
      reset.expiresAtMs <= Date.now() ||
      reset.attemptCount >= MAX_RESET_ATTEMPT_COUNT
    ) {
      return createErrorResponse('invalid_reset_code');
    }
    reset.attemptCount += 1;
    if (code.replace(/\s/g, '') !== reset.code) {
      return createErrorResponse('invalid_reset_code');
    }
    account.password = password;
    account.reset = null;
    loginLimit.clearEvents(email);
    revokeSessions(email);
    return createEmptyResponse();
  }

  function deleteAccount({account}) {
    revokeSessions(account.email);
    accountsByEmail.delete(account.email);
    return createEmptyResponse();
  }

  return {
    createAccount,
    findAccount,
    requireSession,
    revokeSessions,
    routes: {
      'POST /auth/register': requireValidBody(register),
      'POST /auth/login': requireValidBody(login),
      'POST /auth/logout': requireSession(logout),
      'POST /auth/reset': requireValidBody(requestReset),
      'POST /auth/reset/confirm': requireValidBody(confirmReset),
      'DELETE /account': requireSession(deleteAccount),
    },
  };
}
