import { act, fireEvent, screen, within } from '@testing-library/react-native';

import {
  logPiece,
  openEditor,
  pressKeys,
  pressSave,
  typeOnKeyboard,
} from '@test/editor-interactions';
import {
  fillInput,
  flushUpdates,
  getPieceRowLabels,
  pressButton,
  pressControl,
} from '@test/interactions';
import { renderApp } from '@test/render-app';

describe('logging a piece', () => {
  it('takes nine taps for a 2k: +, 2k, 7, 0, 0, 0, 3, 0, Save', async () => {
    await renderApp({ pieces: [] });

    await pressButton('Add piece');
    await pressButton('2k');
    await pressKeys('7000 30 Save');

    expect(getPieceRowLabels()).toEqual([
      '2000 m, PB, 1:45.0, Sat 9 Jan, 30 spm, drag 120, Steady',
    ]);
  });

  it('lists a 2k typed on a hardware keyboard as 7:00.0, rate 30, drag 125', async () => {
    await renderApp({ pieces: [] });
    await openEditor('2k');

    await typeOnKeyboard('Total time', '7:00.0');
    await typeOnKeyboard('Rate', '30');
    await typeOnKeyboard('Drag', '125');
    await pressSave();

    expect(getPieceRowLabels()).toEqual([
      '2000 m, PB, 1:45.0, Sat 9 Jan, 30 spm, drag 125, Steady',
    ]);
  });

  it('keeps the piece after a restart', async () => {
    const app = await renderApp({ pieces: [] });
    await logPiece('2k', '7000 30');

    await app.restartApp();

    expect(screen.getByText('1:45.0')).toBeVisible();
  });

  it.each([
    ['30 min', '7702 20', { kind: 'time', presetKey: '30min', distanceM: 7702, splitTenths: 1168 }],
    ['30 min', 'Next 1550 20', { distanceM: null, durationTenths: 18000, splitTenths: 1150 }],
    ['2k', 'Next 145 Next 30', { distanceM: 2000, durationTenths: null, splitTenths: 1050 }],
    ['Half marathon', '117530 24', { distanceM: 21097, durationTenths: 46730 }],
    [
      'Custom distance',
      '100 Next 180 45',
      { presetKey: null, distanceM: 100, durationTenths: 180 },
    ],
    ['Custom distance', '2000 Next 7000 30', { presetKey: '2k' }],
    ['Custom distance', '2001 Next 7000 30', { presetKey: null }],
    [
      'Custom time',
      '2000 Next 5000 22',
      { presetKey: null, durationTenths: 12000, splitTenths: 1200 },
    ],
    ['Custom time', '3000 Next 7500 22', { presetKey: '30min' }],
  ])('stores %s typed as "%s"', async (setupName, keySequence, expectedFields) => {
    const app = await renderApp({ pieces: [] });

    await logPiece(setupName, keySequence);

    expect(await app.repository.listAllPieces()).toMatchObject([expectedFields]);
  });

  it('stores the feel and the notes as typed', async () => {
    const app = await renderApp({ pieces: [] });
    const notes = ' Legs\' day"); DROP TABLE pieces; -- 🚣\n';
    await openEditor('2k');
    await pressKeys('7000 30');

    await pressControl('radio', 'Grind');
    await fillInput('Notes', notes);
    await pressSave();

    expect(await app.repository.listAllPieces()).toMatchObject([{ feelTag: 'grind', notes }]);
  });

  it('stores a typed time and a typed split that disagree', async () => {
    const app = await renderApp({ pieces: [] });
    await openEditor('2k');
    await pressKeys('7000 30');

    await fillInput('Split', '1:46.0');
    await pressSave();

    expect(await app.repository.listAllPieces()).toMatchObject([
      { durationTenths: 4200, splitTenths: 1060 },
    ]);
  });

  it('stores the date and time chosen in the picker', async () => {
    const app = await renderApp({ pieces: [] });
    await openEditor('2k');

    await pressButton(/change date and time/);
    await pressButton('Previous month');
    await pressButton('30 December 2026');
    await fillInput('Hour', '6');
    await fillInput('Minute', '30');
    await pressButton('Done');
    await pressKeys('7000 30 Save');

    const [piece] = await app.repository.listAllPieces();
    expect(piece.performedAt).toMatch(/^2026-12-30T06:30:00/);
  });

  it('offers no future day', async () => {
    await renderApp({ pieces: [] });
    await openEditor('2k');

    await pressButton(/change date and time/);

    expect(screen.getByRole('button', { name: '10 January 2027' })).toBeDisabled();
  });

  it('stores one piece after a double tap on Save', async () => {
    const app = await renderApp({ pieces: [] });
    await openEditor('2k');
    await pressKeys('7000 30');
    const saveKey = within(screen.getByTestId('keypad')).getByText('Save');

    await act(async () => {
      fireEvent.press(saveKey);
      fireEvent.press(saveKey);
    });
    await flushUpdates();

    expect(await app.repository.listAllPieces()).toHaveLength(1);
  });

  it('keeps the typed result when the setup changes', async () => {
    const app = await renderApp({ pieces: [] });
    await openEditor('6k');
    await pressKeys('19300 24');

    await pressButton(/change setup/);
    await pressButton('5k');
    await pressSave();

    expect(await app.repository.listAllPieces()).toMatchObject([
      { presetKey: '5k', durationTenths: 11700, splitTenths: 1170, strokeRate: 24 },
    ]);
  });
});
