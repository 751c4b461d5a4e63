// The API contract. The real client runs each test against the fake API and the Go server.
import {defineAccountTests} from '../../dev/testing/apiContract/accounts';
import {defineBackupTests} from '../../dev/testing/apiContract/backups';
import {defineContentTests} from '../../dev/testing/apiContract/content';
import {defineFaultTests} from '../../dev/testing/apiContract/faults';
import {definePasswordResetTests} from '../../dev/testing/apiContract/passwordReset';
import {
  startFakeTarget,
  startServerTarget,
} from '../../dev/testing/apiContract/targets';
import {createApiClient} from './apiClient';

/** Allows for the first compilation of the server. */
const STARTUP_TIMEOUT_MS = 300_000;

describe.each([
  ['fake API', startFakeTarget],
  ['Go server', startServerTarget],
])('%s', (_, startTarget) => {
  const context = {};

  beforeAll(async () => {
    context.target = await startTarget();
    context.client = createApiClient(context.target.transport);
  }, STARTUP_TIMEOUT_MS);

  afterEach(() => {
    context.target.setDelay(0);
    context.target.setRefusal(null);
    context.target.setOffline(false);
    context.target.setCaptivePortal(false);
  });

  afterAll(() => context.target?.stop());

  describe('accounts', () => defineAccountTests(context));
  describe('password reset', () => definePasswordResetTests(context));
  describe('backups', () => defineBackupTests(context));
  describe('content', () => defineContentTests(context));
  describe('faults', () => defineFaultTests(context));
});
