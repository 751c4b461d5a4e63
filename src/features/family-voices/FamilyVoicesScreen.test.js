import {screen} from '@testing-library/react-native';

import {
  readRecordings,
  recordPrompt,
  startRecordingSession,
  submitVoiceName,
} from '../../../dev/testing/familyVoiceSteps';
import {
  pressControl,
  relaunchApp,
  renderApp,
} from '../../../dev/testing/renderApp';

async function openFamilyVoices() {
  const device = await renderApp({record: {doneLessonCount: 1}});
  await pressControl(/Family voices/);
  return device;
}

/** Records "ahlan" and "ṣabāḥ il-khēr" as Teta, then relaunches to Home. */
async function renderWithVoice() {
  const device = await openFamilyVoices();
  await startRecordingSession('Teta');
  await recordPrompt();
  await pressControl(/Next$/);
  await recordPrompt();
  await relaunchApp(device);
  return device;
}

async function openVoiceDetail() {
  const device = await renderWithVoice();
  await pressControl(/Family voices/);
  await pressControl(/^Teta/);
  return device;
}

test('the introduction says where recordings stay', async () => {
  await openFamilyVoices();

  expect(screen.getByText(/never leave this phone/)).toBeOnTheScreen();
  expect(screen.getByText(/Backups don’t include them/)).toBeOnTheScreen();
});

test('a blank name is refused', async () => {
  await openFamilyVoices();

  await submitVoiceName('  ');

  expect(screen.getByText('Type a name first.')).toBeOnTheScreen();
});

test('a suggested name fills the field', async () => {
  await openFamilyVoices();
  await pressControl('Add a voice');

  await pressControl('Giddo', 'radio');

  expect(screen.getByLabelText('Their name')).toHaveDisplayValue('Giddo');
});

test('an existing name in another case continues that voice', async () => {
  await renderWithVoice();
  await pressControl(/Family voices/);

  await submitVoiceName('teta ');

  expect(screen.getByText('2 of 8 recorded')).toBeOnTheScreen();
});

test('a recorded word plays in the family voice in the word list', async () => {
  const {adapters} = await renderWithVoice();
  const [{filePath}] = await readRecordings(adapters);
  await pressControl(/^Word list/);

  await pressControl('Play ahlan');

  expect(adapters.audioPlayer.getPlaybacks().at(-1).uri).toContain(filePath);
});

describe('a voice’s recordings', () => {
  test('a row plays its recording', async () => {
    const {adapters} = await openVoiceDetail();
    const [{filePath}] = await readRecordings(adapters);

    await pressControl('Play ahlan');

    expect(adapters.audioPlayer.getPlaybacks().at(-1).uri).toContain(filePath);
  });

  test('a confirmed deletion removes that recording alone', async () => {
    const {adapters} = await openVoiceDetail();
    await pressControl('Delete ahlan');

    await pressControl('Delete');

    expect(await readRecordings(adapters)).toMatchObject([
      {romanized: 'ṣabāḥ il-khēr'},
    ]);
  });

  test('a cancelled deletion removes nothing', async () => {
    const {adapters} = await openVoiceDetail();
    await pressControl('Delete this voice');

    await pressControl('Cancel');

    expect(await readRecordings(adapters)).toHaveLength(2);
  });

  test('deleting the voice returns to the introduction', async () => {
    await openVoiceDetail();
    await pressControl('Delete this voice');

    await pressControl('Delete');

    expect(screen.getByText('Hand over your phone')).toBeOnTheScreen();
  });

  test('a failed deletion is reported in the dialog', async () => {
    const {adapters} = await openVoiceDetail();
    adapters.fileSystem.setWriteError(new Error('disk is full'));
    await pressControl('Delete ahlan');

    await pressControl('Delete');

    expect(screen.getByText('Couldn’t delete')).toBeOnTheScreen();
  });
});
