import {createSnapshot, expectApiError, registerAccount} from './helpers';

const STORED_SNAPSHOT = createSnapshot({
  lessonProgress: [{status: 'done'}, {status: 'done'}, {status: 'available'}],
  reviewLogs: [{id: '1'}, {id: '2'}, {id: '3'}],
});
const CHANGED_SNAPSHOT = createSnapshot({settings: {autoplay: false}});

/** @param {import('./helpers').ContractContext} context */
export function defineBackupTests(context) {
  async function registerWithBackup(snapshot = STORED_SNAPSHOT) {
    const {credentials, token} = await registerAccount(context.client);
    const receipt = await context.client.uploadBackup(token, snapshot, null);
    return {credentials, token, receipt};
  }

  test('a second session downloads the uploaded backup', async () => {
    const {credentials, receipt} = await registerWithBackup();
    const {token} = await context.client.login(credentials);

    expect(await context.client.downloadBackup(token)).toEqual({
      snapshot: STORED_SNAPSHOT,
      ...receipt,
    });
  });

  test('another account has no backup', async () => {
    await registerWithBackup();
    const {token} = await registerAccount(context.client);

    expect(await context.client.downloadBackup(token)).toBeNull();
  });

  test('unknown fields and any text survive', async () => {
    const snapshot = createSnapshot({newField: 'ṣabāḥ صباح \u0000 😀'});

    const {token} = await registerWithBackup(snapshot);

    expect((await context.client.downloadBackup(token)).snapshot).toEqual(
      snapshot,
    );
  });

  test('100,000 logs survive', async () => {
    const reviewLogs = Array.from({length: 100_000}, (_, index) => ({
      id: `log-${index}`,
      reviewItemId: 'how-are-you:recognize',
      grade: 'good',
      reviewedAt: new Date(index * 60_000).toISOString(),
      elapsedMs: index,
    }));

    const {token} = await registerWithBackup(createSnapshot({reviewLogs}));

    expect(
      (await context.client.downloadBackup(token)).snapshot.reviewLogs,
    ).toEqual(reviewLogs);
  });

  test('the current revision replaces the backup under a new revision', async () => {
    const {token, receipt} = await registerWithBackup();

    const {revision} = await context.client.uploadBackup(
      token,
      CHANGED_SNAPSHOT,
      receipt.revision,
    );

    expect(revision).not.toBe(receipt.revision);
    expect(await context.client.downloadBackup(token)).toMatchObject({
      snapshot: CHANGED_SNAPSHOT,
      revision,
    });
  });

  test('a missing revision is a conflict that describes the stored backup', async () => {
    const {token, receipt} = await registerWithBackup();

    await expectApiError(
      context.client.uploadBackup(token, CHANGED_SNAPSHOT, null),
      {
        code: 'backup_conflict',
        status: 412,
        details: {...receipt, lessonCount: 2, reviewCount: 3},
      },
    );
  });

  test('a stale revision is a conflict that keeps the stored backup', async () => {
    const {client} = context;
    const {token, receipt} = await registerWithBackup();
    await client.uploadBackup(token, CHANGED_SNAPSHOT, receipt.revision);

    await expectApiError(
      client.uploadBackup(token, createSnapshot(), receipt.revision),
      {code: 'backup_conflict'},
    );

    expect((await client.downloadBackup(token)).snapshot).toEqual(
      CHANGED_SNAPSHOT,
    );
  });

  test('a repeated upload returns the first receipt', async () => {
    const {token, receipt} = await registerWithBackup();

    expect(
      await context.client.uploadBackup(token, STORED_SNAPSHOT, null),
    ).toEqual(receipt);
  });

  test('a revision without a stored backup creates one', async () => {
    const {receipt} = await registerWithBackup();
    const {token} = await registerAccount(context.client);

    await context.client.uploadBackup(
      token,
      CHANGED_SNAPSHOT,
      receipt.revision,
    );

    expect((await context.client.downloadBackup(token)).snapshot).toEqual(
      CHANGED_SNAPSHOT,
    );
  });

  test.each([{reviewItems: null}, {schemaVersion: '1'}, {settings: []}])(
    'a snapshot with %j is invalid',
    async overrides => {
      const {token} = await registerAccount(context.client);

      await expectApiError(
        context.client.uploadBackup(token, createSnapshot(overrides), null),
        {code: 'invalid_snapshot', status: 400},
      );
    },
  );

  test('a snapshot above 32 MiB is too large', async () => {
    const {token} = await registerAccount(context.client);
    const snapshot = createSnapshot({padding: 'a'.repeat(32 * 1024 * 1024)});

    await expectApiError(context.client.uploadBackup(token, snapshot, null), {
      code: 'payload_too_large',
      status: 413,
    });
  });
}
