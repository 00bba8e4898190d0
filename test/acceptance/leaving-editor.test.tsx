import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { buildIntervalPiece } from '@test/builders';
import { editPiece, openEditor, pressKeys } from '@test/editor-interactions';
import { flushUpdates, pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

describe('Cancel', () => {
  it('leaves a new piece at once when only the setup was chosen', async () => {
    await renderApp({ pieces: [] });
    await openEditor('2k');

    await pressButton('Cancel');

    expect(screen.getByText('Pieces')).toBeVisible();
  });

  it('leaves an unchanged edit at once', async () => {
    await renderApp({ pieces: [buildIntervalPiece(4)] });
    await editPiece(/^4×500 m/);

    await pressButton('Cancel');

    expect(screen.getByText('Duplicate setup')).toBeVisible();
  });

  describe('after a change', () => {
    beforeEach(async () => {
      await renderApp({ pieces: [] });
      await openEditor('2k');
      await pressKeys('7000');
      await pressButton('Cancel');
    });

    it('keeps the form on Keep editing', async () => {
      await pressButton('Keep editing');

      expect(screen.getByLabelText('Total time')).toHaveDisplayValue('7:00.0');
    });

    it('returns to an unchanged list on Discard', async () => {
      await pressButton('Discard');

      expect(screen.getByText('0 pieces')).toBeVisible();
    });
  });
});

describe('the hardware Back button', () => {
  const handlers = new Set<() => boolean | null | undefined>();

  /** Calls the handlers from the newest until one consumes the press, as Android does. */
  async function pressHardwareBack() {
    await act(async () => [...handlers].reverse().some((handler) => handler()));
    await flushUpdates();
  }

  beforeEach(async () => {
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    });
    await renderApp({ pieces: [] });
    await openEditor('2k');
    await pressKeys('7000');
  });

  it('closes the keypad first', async () => {
    await pressHardwareBack();

    expect(screen.queryByTestId('keypad')).toBeNull();
    expect(screen.queryByText('Discard this piece?')).toBeNull();
  });

  it('asks before discarding once the keypad is closed', async () => {
    await pressHardwareBack();
    await pressHardwareBack();

    expect(screen.getByText('Discard this piece?')).toBeVisible();
  });
});
