import { screen } from '@testing-library/react-native';

import { openEditor, pressKeys, typeOnKeyboard } from '@test/editor-interactions';
import { fillInput } from '@test/interactions';
import { renderApp } from '@test/render-app';

describe('the keypad in a new 2k', () => {
  beforeEach(async () => {
    await renderApp({ pieces: [] });
    await openEditor('2k');
  });

  it('shows how the digits are being read', async () => {
    await pressKeys('655');

    expect(screen.getByLabelText('Total time')).toHaveDisplayValue('65.5');
  });

  it('proposes the split from the total time', async () => {
    await pressKeys('6550');

    expect(screen.getByLabelText('Split')).toHaveProp('placeholder', '1:43.7');
  });

  it('proposes an estimated time from the split', async () => {
    await pressKeys('Next 1450');

    expect(screen.getByLabelText('Total time')).toHaveProp('placeholder', '≈7:00.0');
  });

  it('restores the proposal when the typed split is cleared', async () => {
    await pressKeys('6550');
    await fillInput('Split', '1:50.0');

    await fillInput('Split', '');

    expect(screen.getByLabelText('Split')).toHaveProp('placeholder', '1:43.7');
  });

  it('advances from a punctuated time only at its tenths digit', async () => {
    await pressKeys('6:55.4 31');

    expect(screen.getByLabelText('Total time')).toHaveDisplayValue('6:55.4');
    expect(screen.getByLabelText('Rate')).toHaveDisplayValue('31');
  });

  it('does not advance after hardware keys', async () => {
    await typeOnKeyboard('Total time', '6550');

    await pressKeys('Backspace');

    expect(screen.getByLabelText('Total time')).toHaveDisplayValue('65.5');
  });

  it('replaces a prefilled value with the first key', async () => {
    await pressKeys('7000 30 Next 95');

    expect(screen.getByLabelText('Drag')).toHaveDisplayValue('95');
  });

  it('returns to the previous field on Backspace in an empty field', async () => {
    await pressKeys('Next Backspace 6554');

    expect(screen.getByLabelText('Total time')).toHaveDisplayValue('6:55.4');
  });

  it('deletes the digit that caused an advance on Backspace', async () => {
    await pressKeys('6558 Backspace 4');

    expect(screen.getByLabelText('Total time')).toHaveDisplayValue('6:55.4');
  });

  it('ignores a Next that directly follows an advance', async () => {
    await pressKeys('6550 Next 31');

    expect(screen.getByLabelText('Rate')).toHaveDisplayValue('31');
  });

  it('replaces a prefilled value with text pasted after it', async () => {
    await fillInput('Drag', '120135');

    expect(screen.getByLabelText('Drag')).toHaveDisplayValue('135');
  });

  it('closes when the notes gain focus', async () => {
    await fillInput('Notes', 'Windy');

    expect(screen.queryByTestId('keypad')).toBeNull();
  });

  it('suppresses the system keyboard', () => {
    expect(screen.getByLabelText('Total time')).toHaveProp('inputMode', 'none');
  });
});
