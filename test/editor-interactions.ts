import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { flushUpdates, pressButton } from './interactions';
import { splitKeys } from './key-sequence';

/** Taps the in-app keypad, for example `pressKeys('7000 30 Save')`. */
export async function pressKeys(keySequence: string) {
  for (const key of splitKeys(keySequence)) {
    const keypad = within(screen.getByTestId('keypad'));
    const element = key === 'Backspace' ? keypad.getByLabelText(key) : keypad.getByText(key);
    await act(async () => fireEvent.press(element));
  }
  await flushUpdates();
}

/** Types at the end of an input one character at a time, as a hardware keyboard does. */
export async function typeOnKeyboard(label: string, text: string) {
  fireEvent(screen.getByLabelText(label), 'focus');
  for (const character of text) {
    const input = screen.getByLabelText(label);
    await act(async () => fireEvent.changeText(input, input.props.value + character));
  }
  await flushUpdates();
}

/** From the list, opens the editor on the tile named `setupName`, such as "2k" or "Intervals". */
export async function openEditor(setupName: string) {
  await pressButton('Add piece');
  await pressButton(new RegExp(`^${setupName}(,|$)`));
}

/** Taps Save in the header, which is there whether or not the keypad is open. */
export async function pressSave() {
  const headerButtons = screen.getAllByTestId('header-button');
  fireEvent.press(headerButtons.find((button) => within(button).queryByText('Save')));
  await flushUpdates();
}

/** From the list, logs a piece on the keypad, for example `logPiece('2k', '7000 30')`. */
export async function logPiece(setupName: string, keySequence: string) {
  await openEditor(setupName);
  await pressKeys(`${keySequence} Save`);
}

/** From the list, opens the editor on the row whose accessible name matches `rowName`. */
export async function editPiece(rowName: RegExp) {
  await pressButton(rowName);
  await pressButton('Edit');
}

/** From the list, deletes the row whose accessible name matches `rowName`. */
export async function deletePiece(rowName: RegExp) {
  await pressButton(rowName);
  await pressButton('Delete');
  await pressButton('Delete piece');
}

export function getColumnValues(column: string) {
  return screen
    .getAllByLabelText(new RegExp(`^Row \\d+ ${column}$`))
    .map((input) => input.props.value);
}
