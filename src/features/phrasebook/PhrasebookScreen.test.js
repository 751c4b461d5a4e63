import {screen} from '@testing-library/react-native';
import {pressControl, renderApp} from '../../../dev/testing/renderApp';
import {
  getLastPlayedFileName,
  listRowWords,
  removeFirstUnit,
  searchFor,
} from '../../../dev/testing/wordSteps';

async function openPhrasebook(record = {}) {
  const device = await renderApp({record});
  await pressControl(/Phrasebook/);
  return device;
}

async function showPhrase(english, record) {
  const device = await openPhrasebook(record);
  await searchFor(english);
  await pressControl(`Show ${english}`);
  return device;
}

describe('situations', () => {
  test('a situation lists the phrases of locked lessons', async () => {
    await openPhrasebook();

    await pressControl('At the café');

    expect(screen.getByText('Paying')).toBeOnTheScreen();
    expect(listRowWords()).toContain('il-ḥisāb');
  });

  test('a set phrase shows its reply', async () => {
    await openPhrasebook();

    await pressControl('Greetings');

    expect(screen.getByText('Reply: ṣabāḥ in-nūr')).toBeOnTheScreen();
  });

  test('a situation that an update removes says so', async () => {
    const device = await openPhrasebook();
    await pressControl('Greetings');

    await removeFirstUnit(device);

    expect(screen.getByText('No longer in the course')).toBeOnTheScreen();
  });
});

describe('search', () => {
  test('a match by formal equivalent shows that equivalent', async () => {
    await openPhrasebook();

    await searchFor('nuqud');

    expect(screen.getByText('Formal: nuqūd')).toBeOnTheScreen();
  });

  test('a match by English omits the formal equivalent', async () => {
    await openPhrasebook();

    await searchFor('money');

    expect(listRowWords()).toEqual(['filūs']);
    expect(screen.queryByText(/Formal/)).toBeNull();
  });

  test('no match leads back to the situations', async () => {
    await openPhrasebook();
    await searchFor('spaceship');

    await pressControl('Browse by situation');

    expect(screen.getByText('Situations')).toBeOnTheScreen();
  });
});

describe('stars', () => {
  test('"Starred" shows the empty state without a star', async () => {
    await openPhrasebook();

    await pressControl(/Starred/);

    expect(screen.getByText('No starred phrases yet')).toBeOnTheScreen();
  });

  test('a starred phrase is listed under "Starred"', async () => {
    await openPhrasebook();
    await pressControl('At the café');
    await pressControl('Star Tea', 'checkbox');
    await pressControl('Back');

    await pressControl(/Starred/);

    expect(listRowWords()).toEqual(['shāy']);
  });

  test('an unstarred row stays until the screen closes', async () => {
    await openPhrasebook({starredWordIds: ['tea']});
    await pressControl(/Starred/);

    await pressControl('Star Tea', 'checkbox');

    expect(screen.getByRole('checkbox', {name: 'Star Tea'})).not.toBeChecked();
  });

  test('the count omits a word that is not in the course', async () => {
    await openPhrasebook({starredWordIds: ['tea', 'removed-word']});

    expect(screen.getByText('1 phrase')).toBeOnTheScreen();
  });
});

describe('Show', () => {
  test('the script is shown although the script setting is off', async () => {
    await showPhrase('The bill');

    expect(screen.getByText('الحساب')).toBeOnTheScreen();
  });

  test('the speaker’s own form is shown first', async () => {
    await showPhrase('Sorry', {settings: {speakerForm: 'woman'}});

    expect(screen.getByText('آسفة')).toBeOnTheScreen();
  });

  test('selecting a form shows its script', async () => {
    await showPhrase('How are you?');

    await pressControl('to a group', 'radio');

    expect(screen.getByText('إزيكو؟')).toBeOnTheScreen();
  });

  test('the play button plays the phrase of a locked lesson', async () => {
    const device = await showPhrase('Money');

    await pressControl('Play filūs');

    expect(getLastPlayedFileName(device)).toBe(
      device.manifest.words.at(-1).audioKey,
    );
  });

  test('offline without its clip, the script stays beside a retry', async () => {
    const device = await showPhrase('Money');
    device.api.setOffline(true);

    await pressControl('Play filūs');

    expect(screen.getByLabelText('Retry: Play filūs')).toBeOnTheScreen();
    expect(screen.getByText('فلوس')).toBeOnTheScreen();
  });

  test('the screen stays awake until it closes', async () => {
    const {adapters} = await showPhrase('Money');
    expect(adapters.keepAwake.isActive()).toBe(true);

    await pressControl('Back');

    expect(adapters.keepAwake.isActive()).toBe(false);
  });

  test('a phrase that an update removes says so', async () => {
    const device = await showPhrase('Hello');

    await removeFirstUnit(device);

    expect(screen.getByText('No longer in the course')).toBeOnTheScreen();
  });
});
