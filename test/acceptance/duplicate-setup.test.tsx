import { buildIntervalPiece } from '@test/builders';
import { getColumnValues, pressKeys } from '@test/editor-interactions';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

describe('Duplicate setup', () => {
  it('opens four rows with blank splits', async () => {
    await renderApp({ pieces: [buildIntervalPiece(4)] });
    await pressButton(/^4×500 m/);

    await pressButton('Duplicate setup');

    expect(getColumnValues('work')).toEqual(['500', '500', '500', '500']);
    expect(getColumnValues('split')).toEqual(['', '', '', '']);
  });

  it('copies the drag and resets everything else', async () => {
    const source = buildIntervalPiece(1, {
      isSample: true,
      pbCandidate: true,
      feelTag: 'rough',
      notes: 'Hard',
      dragFactor: 131,
    });
    const app = await renderApp({ pieces: [source] });
    await pressButton(/^1×500 m/);

    await pressButton('Duplicate setup');
    await pressKeys('1400 34 Save');

    expect(await app.repository.listAllPieces()).toMatchObject([
      source,
      { isSample: false, pbCandidate: false, feelTag: 'steady', notes: '', dragFactor: 131 },
    ]);
  });
});
