import { screen } from '@testing-library/react-native';

import { buildDailyPieces, buildIntervalPiece, buildPiece } from '@test/builders';
import { deletePiece } from '@test/editor-interactions';
import { failStatements } from '@test/faults';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

describe('the detail, after 2ks of 7:00.0, 6:55.0 and 6:58.0', () => {
  beforeEach(() =>
    renderApp({
      pieces: buildDailyPieces([
        { durationTenths: 4200 },
        { durationTenths: 4150 },
        { durationTenths: 4180 },
      ]),
    }),
  );

  it.each([
    ['1:43.7', 'Current 2k PB · 5.0 s faster'],
    ['1:45.0', 'Former 2k PB · beaten 2 Nov 2026'],
    ['1:44.5', '3.0 s slower than your 2k PB'],
  ])('gives the piece at %s the status "%s"', async (split, expectedStatus) => {
    await pressButton(new RegExp(`, ${split},`));

    expect(screen.getByText(expectedStatus)).toBeVisible();
  });

  it('shows the watts', async () => {
    await pressButton(/, 1:43.7,/);

    expect(screen.getByText('313')).toBeVisible();
  });

  it('lists only the pieces that set a personal best in the history', async () => {
    await pressButton(/, 1:44.5,/);

    const historyRows = screen.getAllByRole('button', { name: /^\d Nov 2026/ });
    expect(historyRows).toHaveLength(2);
    expect(historyRows[0]).toHaveTextContent(/2 Nov 2026.*−5\.0 s.*6:55\.0/);
  });
});

describe('the detail', () => {
  it('compares intervals with the previous set of the same setup', async () => {
    await renderApp({
      pieces: [
        buildIntervalPiece(8, { performedAt: '2027-01-02T09:00:00+00:00', splitTenths: 1027 }),
        buildIntervalPiece(4, { performedAt: '2027-01-04T09:00:00+00:00', splitTenths: 1000 }),
        buildIntervalPiece(8, { performedAt: '2027-01-07T09:00:00+00:00', splitTenths: 1021 }),
      ],
    });

    await pressButton(/, 1:42.1,/);

    expect(screen.getByText('0.6 s/500 m faster than last time (2 Jan)')).toBeVisible();
  });

  it('shows each interval row', async () => {
    await renderApp({ pieces: [buildIntervalPiece(4)] });

    await pressButton(/^4×500 m/);

    expect(screen.getAllByLabelText(/^Row \d: 500 m at 1:45.0, rate 30, rest 1:00$/)).toHaveLength(
      4,
    );
  });

  it('marks an estimated total', async () => {
    await renderApp({
      pieces: [
        buildPiece({ kind: 'time', durationTenths: 18000, distanceM: null, splitTenths: 1150 }),
      ],
    });

    await pressButton(/^30:00/);

    expect(screen.getAllByText('≈7826 m')[0]).toBeVisible();
  });

  it('keeps the piece when deletion is cancelled', async () => {
    const app = await renderApp({ pieces: [buildPiece()] });
    await pressButton(/^2000 m/);

    await pressButton('Delete');
    await pressButton('Cancel');

    expect(await app.repository.listAllPieces()).toHaveLength(1);
  });

  it('stays open and shows a toast when deletion fails', async () => {
    const app = await renderApp({ pieces: [buildPiece()] });
    failStatements(app.faults, /^DELETE/);

    await deletePiece(/^2000 m/);

    expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
    expect(screen.getByText('Duplicate setup')).toBeVisible();
  });
});
