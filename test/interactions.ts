import { act, fireEvent, screen } from '@testing-library/react-native';

/** Enough rounds for the longest chain: write, invalidation, read, render, list measurement. */
const FLUSH_ROUND_COUNT = 4;
const FRAME_DURATION_MS = 17;

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs pending promises, queries and the renders that follow from them. */
export async function flushUpdates() {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) {
    await advanceTime(FRAME_DURATION_MS);
  }
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Focuses the input and replaces its text in one change, as a paste does. */
export async function fillInput(label: string, text: string) {
  fireEvent(screen.getByLabelText(label), 'focus');
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** FlashList recycles rows, so their order in the tree differs from their order on screen. */
function getListIndex(element): number {
  return element ? (element.props.index ?? getListIndex(element.parent)) : 0;
}

/** Returns the accessible names of the piece rows on the current screen, top to bottom. */
export function getPieceRowLabels(): string[] {
  return screen
    .queryAllByTestId('piece-row')
    .sort((first, second) => getListIndex(first) - getListIndex(second))
    .map((row) => row.props.accessibilityLabel);
}

/** Reports the top screen as dismissed, as the native back button and back swipe do. */
export async function navigateBack() {
  const nativeScreens = screen.UNSAFE_root.findAll(
    (node) => typeof node.type === 'string' && node.props.onDismissed,
  );
  fireEvent(nativeScreens.at(-1), 'dismissed', { nativeEvent: { dismissCount: 1 } });
  await flushUpdates();
}
