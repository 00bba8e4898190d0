import { screen } from '@testing-library/react-native';

import { buildDailyPieces, buildPiece } from '@test/builders';
import { deletePiece, editPiece, logPiece, pressSave } from '@test/editor-interactions';
import {
  advanceTime,
  fillInput,
  getPieceRowLabels,
  navigateBack,
  pressButton,
} from '@test/interactions';
import { renderApp } from '@test/render-app';

function getBoardRow(label: string) {
  return screen.getByRole('button', { name: new RegExp(`^${label},`) });
}

describe('a first 2k', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ pieces: [] });
    await logPiece('2k', '7000 30 Next 125');
  });

  it('shows the banner on the list', () => {
    expect(screen.getByText('New PB for 2k')).toBeOnTheScreen();
  });

  it('plays the haptic', () => {
    expect(app.services.playLightHaptic).toHaveBeenCalledTimes(1);
  });

  it('appears on the board with the banner', async () => {
    await pressButton('Personal bests');

    expect(getBoardRow('2k')).toHaveTextContent(/7:00\.0.*First result/);
    expect(screen.getByText('New PB for 2k')).toBeOnTheScreen();
  });

  it('is announced on the board after a restart', async () => {
    await app.restartApp();

    await pressButton('Personal bests');

    expect(screen.getByText('New PB for 2k')).toBeOnTheScreen();
  });

  it('is announced on the board only once', async () => {
    await pressButton('Personal bests');
    await navigateBack();

    await pressButton('Personal bests');

    expect(screen.queryByText('New PB for 2k')).toBeNull();
  });

  it('glows on the board and stops within 5 s', async () => {
    await pressButton('Personal bests');
    expect(screen.getByTestId('personal-best-glow')).toBeOnTheScreen();

    await advanceTime(5000);

    expect(screen.queryByTestId('personal-best-glow')).toBeNull();
  });
});

describe('with a 2k best of 7:00.0', () => {
  beforeEach(() => renderApp({ pieces: [buildPiece()] }));

  it('a 6:55.0 shows on the board with previous best 7:00.0', async () => {
    await logPiece('2k', '6550 31');

    await pressButton('Personal bests');

    expect(getBoardRow('2k')).toHaveTextContent(/6:55\.0.*Previous 7:00\.0/);
  });

  it.each(['7100', '7000'])('a time typed as %s shows no banner on the list', async (digits) => {
    await logPiece('2k', `${digits} 30`);

    expect(getPieceRowLabels()).toHaveLength(2);
    expect(screen.queryByText(/New PB/)).toBeNull();
  });

  it('a 7:10.0 after a 6:55.0 leaves the board unchanged, with no banner', async () => {
    await logPiece('2k', '6550 31');
    await logPiece('2k', '7100 28');

    await pressButton('Personal bests');

    expect(getBoardRow('2k')).toHaveTextContent(/6:55\.0.*Previous 7:00\.0/);
    expect(screen.queryByText(/New PB/)).toBeNull();
  });

  it('deleting a 6:55.0 restores 7:00.0, with no banner', async () => {
    await logPiece('2k', '6550 31');

    await deletePiece(/, 1:43.7,/);
    await pressButton('Personal bests');

    expect(getBoardRow('2k')).toHaveTextContent(/7:00\.0.*First result/);
    expect(screen.queryByText(/New PB/)).toBeNull();
  });

  it('a corrected typo that a delete later promotes shows no banner', async () => {
    await logPiece('2k', '6100 31');
    await editPiece(/^2000 m, PB/);
    await fillInput('Total time', '7:10.0');
    await pressSave();

    await deletePiece(/^2000 m, PB/);
    await pressButton('Personal bests');

    expect(getBoardRow('2k')).toHaveTextContent(/7:10\.0/);
    expect(screen.queryByText(/New PB/)).toBeNull();
  });

  it('editing its notes shows no banner', async () => {
    await editPiece(/^2000 m/);

    await fillInput('Notes', 'Club test');
    await pressSave();

    expect(getPieceRowLabels()).toHaveLength(1);
    expect(screen.queryByText(/New PB/)).toBeNull();
  });

  it('its board row opens the detail', async () => {
    await pressButton('Personal bests');

    await pressButton(/^2k,/);

    expect(screen.getByText('Current 2k PB · First result')).toBeVisible();
  });
});

describe('the board', () => {
  it('highlights the best that was achieved last', async () => {
    await renderApp({
      pieces: buildDailyPieces([
        {},
        { distanceM: 5000, durationTenths: 11400 },
        { durationTenths: 4300 },
      ]),
    });

    await pressButton('Personal bests');

    expect(screen.getByRole('button', { name: /, new,/ })).toHaveTextContent(/^5k/);
  });

  it('lists a piece marked as a candidate', async () => {
    await renderApp({ pieces: buildDailyPieces([{}, { durationTenths: 4300 }]) });
    await pressButton(/, 1:47.5,/);

    await pressButton('Mark PB candidate');
    await navigateBack();
    await pressButton('Personal bests');

    expect(getPieceRowLabels()).toEqual([expect.stringContaining('1:47.5')]);
  });

  it('drops a candidate that is unmarked', async () => {
    await renderApp({ pieces: [buildPiece({ pbCandidate: true })] });
    await pressButton('Personal bests');
    await pressButton(/^2000 m/);

    await pressButton('Unmark PB candidate');
    await navigateBack();

    expect(screen.getByText(/tap Mark PB candidate/)).toBeVisible();
  });
});
