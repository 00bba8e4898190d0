import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildPiece } from '@test/builders';
import { editPiece } from '@test/editor-interactions';
import { advanceTime, fillInput, flushUpdates, pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

const WIDGET_URL = 'ergslate://pieces';

async function receiveUrl(url: string) {
  for (const [, listener] of Linking.addEventListener.mock.calls) {
    await act(async () => listener({ url }));
  }
  await flushUpdates();
}

function isListVisible() {
  return screen.queryByRole('button', { name: 'Add piece' }) !== null;
}

beforeEach(async () => {
  Linking.addEventListener.mockClear();
  await renderApp({ pieces: [buildPiece()] });
});

describe('a tap on the widget', () => {
  it.each(['Settings', 'Personal bests', 'Split trend'])(
    'returns to the list from %s',
    async (buttonName) => {
      await pressButton(buttonName);

      await receiveUrl(WIDGET_URL);

      expect(isListVisible()).toBe(true);
    },
  );

  it('closes an unchanged editor and the detail screen below it', async () => {
    await editPiece(/^2000 m/);

    await receiveUrl(WIDGET_URL);

    expect(isListVisible()).toBe(true);
  });

  it('does not add a second list when the list is already open', async () => {
    await receiveUrl(WIDGET_URL);

    expect(
      screen.getAllByRole('button', { name: 'Add piece', includeHiddenElements: true }),
    ).toHaveLength(1);
  });

  it('leaves a screen only after its sheet has been dismissed', async () => {
    const dismissalDurationMs = 60_000;
    TrueSheet.dismissAll.mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(resolve, dismissalDurationMs)),
    );
    await pressButton('Settings');
    await pressButton('Delete all data');

    await receiveUrl(WIDGET_URL);
    expect(isListVisible()).toBe(false);

    await advanceTime(dismissalDurationMs);
    expect(isListVisible()).toBe(true);
  });
});

describe('a tap on the widget while the editor has unsaved changes', () => {
  beforeEach(async () => {
    await editPiece(/^2000 m/);
    await fillInput('Rate', '32');
    await receiveUrl(WIDGET_URL);
  });

  it('asks first', () => {
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the changes after Keep editing', async () => {
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Rate')).toHaveDisplayValue('32');
  });

  it('continues to the list after Discard', async () => {
    await pressButton('Discard');

    expect(isListVisible()).toBe(true);
  });
});

describe('any other URL', () => {
  it('leaves the current screen open', async () => {
    await pressButton('Settings');

    await receiveUrl('ergslate://unknown');

    expect(isListVisible()).toBe(false);
  });
});
