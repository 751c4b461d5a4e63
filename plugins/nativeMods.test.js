const withLeftToRightLayout = require('./withLeftToRightLayout');
const withoutICloudBackup = require('./withoutICloudBackup');
const withoutPushEntitlement = require('./withoutPushEntitlement');

const APP_DELEGATE_SOURCE = `  ) -> Bool {
    let delegate = ReactNativeDelegate()
  }`;

/** Runs the mod that `plugin` registers on `modResults`, as prebuild does. */
async function applyMod(plugin, platform, modName, modResults) {
  const config = plugin({name: 'Bolbol', slug: 'bolbol'});
  const mod = config.mods[platform][modName];
  return (await mod({...config, modResults, modRequest: {}})).modResults;
}

async function editAppDelegate(contents) {
  const file = await applyMod(withoutICloudBackup, 'ios', 'appDelegate', {
    contents,
  });
  return file.contents;
}

test('withLeftToRightLayout turns off supportsRtl', async () => {
  const attributes = {'android:name': '.MainApplication'};

  const {manifest} = await applyMod(
    withLeftToRightLayout,
    'android',
    'manifest',
    {
      manifest: {application: [{$: attributes}]},
    },
  );

  expect(manifest.application[0].$['android:supportsRtl']).toBe('false');
});

test('withoutPushEntitlement removes only aps-environment', async () => {
  const entitlements = await applyMod(
    withoutPushEntitlement,
    'ios',
    'entitlements',
    {
      'aps-environment': 'development',
      'keychain-access-groups': [],
    },
  );

  expect(entitlements).toEqual({'keychain-access-groups': []});
});

describe('withoutICloudBackup', () => {
  test('excludes the document directory before React Native starts', async () => {
    expect(await editAppDelegate(APP_DELEGATE_SOURCE)).toMatch(
      /isExcludedFromBackup = true.*ReactNativeDelegate\(\)/s,
    );
  });

  test('changes nothing on a second prebuild', async () => {
    const editedSource = await editAppDelegate(APP_DELEGATE_SOURCE);

    expect(await editAppDelegate(editedSource)).toBe(editedSource);
  });

  test('fails when the app delegate has no insertion point', async () => {
    await expect(editAppDelegate('class AppDelegate {}')).rejects.toThrow(
      'Failed to match',
    );
  });
});
