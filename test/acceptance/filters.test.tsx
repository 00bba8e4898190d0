import { screen } from '@testing-library/react-native';

import { buildDailyPieces } from '@test/builders';
import { logPiece } from '@test/editor-interactions';
import { fillInput, getPieceRowLabels, pressButton, pressControl } from '@test/interactions';
import { renderApp } from '@test/render-app';

function getListedDragFactors() {
  return getPieceRowLabels().map((label) => Number(/drag (\d+)/.exec(label)[1]));
}

async function filterByFeel(feelLabel: string) {
  await pressButton('Feel');
  await pressControl('checkbox', feelLabel);
  await pressButton(/^Show /);
}

async function enterDragRange(minimum: string, maximum: string) {
  await pressButton('Drag');
  await fillInput('Minimum drag', minimum);
  await fillInput('Maximum drag', maximum);
}

describe('filtering five pieces, two of them grind', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({
      pieces: buildDailyPieces([
        { feelTag: 'grind', dragFactor: 130 },
        { feelTag: 'grind', dragFactor: 135 },
        { feelTag: 'solid', dragFactor: 125, distanceM: 500, durationTenths: 950 },
        { feelTag: 'steady', dragFactor: 110 },
        { feelTag: 'strong', dragFactor: 120, performedAt: '2027-01-04T00:00:00+00:00' },
      ]),
    });
  });

  it('combines feel and drag', async () => {
    await filterByFeel('Grind');
    await enterDragRange('120', '130');

    expect(getListedDragFactors()).toEqual([130]);
  });

  it('restores all five on Clear', async () => {
    await filterByFeel('Grind');
    await enterDragRange('120', '130');
    await pressButton('Show 1 piece');

    await pressButton('Clear');

    expect(getPieceRowLabels()).toHaveLength(5);
  });

  it('updates the count and metres while the sheet is open', async () => {
    await pressButton('Distance');

    await pressControl('radio', '1k to 5k');

    expect(screen.getByText('4 of 5 pieces · 8000 m')).toBeVisible();
    expect(screen.getByText('Show 4 pieces')).toBeVisible();
  });

  it('filters by a quick date range', async () => {
    await pressButton('Date');

    await pressControl('radio', 'This week');

    expect(getListedDragFactors()).toEqual([120]);
  });

  it('filters by two days tapped in the calendar', async () => {
    await pressButton('Date');
    await pressButton('Previous month');
    await pressButton('Previous month');

    await pressButton('3 November 2026');
    await pressButton('2 November 2026');

    expect(getListedDragFactors()).toEqual([125, 135]);
  });

  it('explains a reversed drag range', async () => {
    await enterDragRange('130', '120');

    expect(screen.getByText('The minimum is above the maximum')).toBeVisible();
  });

  it('sorts by drag', async () => {
    await pressButton('Sort');

    await pressControl('radio', 'Lowest drag');

    expect(getListedDragFactors()).toEqual([110, 120, 125, 130, 135]);
  });

  it('replaces month headings with the year when not sorted by date', async () => {
    await pressButton('Sort');

    await pressControl('radio', 'Fastest first');

    expect(screen.queryByText('November 2026')).toBeNull();
    expect(screen.getByText('3 Nov 2026 · 30 spm · drag 125')).toBeVisible();
  });

  it('says when no piece matches', async () => {
    await filterByFeel('Rough');

    expect(screen.getByText('No pieces match')).toBeVisible();
  });

  it('says when the filter hides a piece that was just saved', async () => {
    await filterByFeel('Grind');

    await logPiece('2k', '7100 28');

    expect(screen.getByText('Saved, but hidden by your filters')).toBeOnTheScreen();
  });

  it('resets on restart', async () => {
    await filterByFeel('Grind');

    await app.restartApp();

    expect(getPieceRowLabels()).toHaveLength(5);
  });
});
