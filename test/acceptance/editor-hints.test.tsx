import { screen } from '@testing-library/react-native';

import { buildPiece } from '@test/builders';
import { openEditor, pressKeys } from '@test/editor-interactions';
import { fillInput } from '@test/interactions';
import { renderApp } from '@test/render-app';

describe('hints in the form', () => {
  it.each([
    ['2k', '6550', '5.0 s faster than your PB'],
    ['2k', '7000', 'Equals your PB'],
    ['2k', 'Next 1460', '1.0 s/500 m slower than your PB'],
    ['30 min', '7702', '34 m short of your PB'],
    ['5k', '19000', 'Your first 5k result'],
    ['Custom distance', '2000', 'Counts as 2k'],
  ])('for %s and "%s" say "%s"', async (setupName, keySequence, expectedHint) => {
    await renderApp({
      pieces: [buildPiece(), buildPiece({ kind: 'time', durationTenths: 18000, distanceM: 7736 })],
    });
    await openEditor(setupName);

    await pressKeys(keySequence);

    expect(screen.getByText(expectedHint)).toBeVisible();
  });

  it.each([
    ['1:45.1', 0],
    ['1:45.2', 1],
  ])('for 7:00.0 with split %s include %i mismatch hints', async (split, expectedCount) => {
    await renderApp({ pieces: [] });
    await openEditor('2k');
    await pressKeys('7000');

    await fillInput('Split', split);

    expect(screen.queryAllByText(/give a 1:45.0 split/)).toHaveLength(expectedCount);
  });
});
