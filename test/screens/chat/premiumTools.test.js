import {savePhrase} from '../../../src/redux/phraseThunks';
import {
  addLocalTexts,
  createNumberedBodies,
} from '../../messaging/messagingHelpers';
import {renderRin} from './chatHelpers';

/** Searches a chat in which the only match is 120 messages from the end. */
const searchHistory = async ({query, isGroup}) => {
  const app = await renderRin({
    premium: true,
    prepare: ({rin, aiko}) =>
      addLocalTexts(rin, isGroup ? null : aiko, [
        'Meet at the Café',
        ...createNumberedBodies(120),
      ]),
  });
  await app.openRoute('Search');
  await app.typeText('Search messages', query);
  await app.advanceTime(500);
  return app;
};

const renderPhrases = async (...texts) => {
  const app = await renderRin({premium: true});
  for (const text of texts) {
    await app.dispatch(savePhrase({text}));
  }
  await app.openRoute('Phrases');
  return app;
};

describe('Search', () => {
  test.each([
    ['direct chat', false],
    ['group', true],
  ])('opens an old result in its %s', async (_, isGroup) => {
    const app = await searchHistory({query: 'cafe', isGroup});

    await app.pressText('Café');

    expect(app.getByText('Meet at the Café')).toBeOnTheScreen();
  });

  test('returns from an old result to the latest message', async () => {
    const app = await searchHistory({query: 'cafe'});
    await app.pressText('Café');

    await app.pressControl('Jump to latest');

    expect(app.getByText('message 119')).toBeOnTheScreen();
  });

  test('says when nothing matches', async () => {
    const app = await searchHistory({query: 'glacier'});

    expect(app.getByText('Nothing found')).toBeOnTheScreen();
  });
});

describe('Phrases', () => {
  test('adds a phrase', async () => {
    const app = await renderPhrases();

    await app.pressControl('Add a phrase');
    await app.typeText('Phrase', 'All good');
    await app.pressControl('Save');

    expect(app.getByText('All good')).toBeOnTheScreen();
  });

  test('refuses 201 characters beside the field', async () => {
    const app = await renderPhrases();

    await app.pressControl('Add a phrase');
    await app.typeText('Phrase', 'a'.repeat(201));
    await app.pressControl('Save');

    expect(app.getByText('Use 200 characters or fewer.')).toBeOnTheScreen();
  });

  test('asks before discarding an edit', async () => {
    const app = await renderPhrases('All good');
    await app.pressText('All good');
    await app.typeText('Phrase', 'All good here');

    await app.pressControl('Close');

    expect(app.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('deletes a phrase', async () => {
    const app = await renderPhrases('All good');

    await app.pressText('All good');
    await app.pressControl('Delete');

    expect(app.getByText('No phrases yet')).toBeOnTheScreen();
  });
});
