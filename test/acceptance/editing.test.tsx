import { fireEvent, screen } from '@testing-library/react-native';

import { buildPiece } from '@test/builders';
import { editPiece, pressKeys, pressSave } from '@test/editor-interactions';
import { fillInput, pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

describe('editing a piece', () => {
  it('moves a derived split with the total time', async () => {
    const piece = buildPiece();
    const app = await renderApp({ pieces: [piece] });
    await editPiece(/^2000 m/);

    await fillInput('Total time', '6:56.0');
    await pressSave();

    expect(await app.repository.listAllPieces()).toMatchObject([
      { id: piece.id, durationTenths: 4160, splitTenths: 1040 },
    ]);
  });

  it('corrects the last digits of a stored time', async () => {
    await renderApp({ pieces: [buildPiece()] });
    await editPiece(/^2000 m/);
    fireEvent(screen.getByLabelText('Total time'), 'focus');

    await pressKeys('Backspace Backspace 93');

    expect(screen.getByLabelText('Total time')).toHaveDisplayValue('7:09.3');
  });

  it('claims no PB when the best is corrected to a slower time', async () => {
    await renderApp({ pieces: [buildPiece(), buildPiece({ durationTenths: 4300 })] });
    await editPiece(/^2000 m, PB/);

    await fillInput('Total time', '7:20.0');

    expect(screen.getByText('20.0 s slower than the saved result')).toBeVisible();
  });

  it('keeps the hour when an invalid one is typed', async () => {
    await renderApp({ pieces: [buildPiece()] });
    await editPiece(/^2000 m/);
    await pressButton(/change date and time/);

    await fillInput('Hour', '2');
    await fillInput('Hour', '25');

    expect(screen.getByText('2 Jan, 09:00')).toBeVisible();
  });

  it('keeps a split that was typed differently', async () => {
    const app = await renderApp({ pieces: [buildPiece({ splitTenths: 1052 })] });
    await editPiece(/^2000 m/);

    await fillInput('Total time', '6:56.0');
    await pressSave();

    expect(await app.repository.listAllPieces()).toMatchObject([
      { durationTenths: 4160, splitTenths: 1052 },
    ]);
  });

  it('neither demands nor invents values that an imported piece lacks', async () => {
    const missingValues = { strokeRate: null, dragFactor: null, feelTag: null };
    const app = await renderApp({ pieces: [buildPiece(missingValues)] });
    await editPiece(/^2000 m/);

    await fillInput('Notes', 'Club test');
    await pressSave();

    expect(await app.repository.listAllPieces()).toMatchObject([
      { ...missingValues, notes: 'Club test' },
    ]);
  });

  it('says that a sample stays a sample', async () => {
    await renderApp();

    await editPiece(/^2000 m/);

    expect(screen.getByText(/This stays a sample/)).toBeVisible();
  });

  it('does not make an edited sample a personal best', async () => {
    const app = await renderApp();
    await editPiece(/^2000 m/);

    await fillInput('Total time', '6:30.0');
    await pressSave();

    expect(screen.getByText('1:37.5')).toBeVisible();
    expect(await app.repository.listPersonalBests()).toEqual([]);
  });
});
