import { screen } from '@testing-library/react-native';

import { getPieceRowLabels, pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

describe('a fresh install', () => {
  it('lists six rows with the Sample badge', async () => {
    await renderApp();

    expect(getPieceRowLabels()).toHaveLength(6);
    expect(screen.getAllByText('Sample')).toHaveLength(6);
  });

  it('shows a dash for each of the 12 personal bests', async () => {
    await renderApp();

    await pressButton('Personal bests');

    expect(screen.getAllByText('—')).toHaveLength(12);
  });
});
