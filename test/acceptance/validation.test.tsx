import { screen } from '@testing-library/react-native';

import { logPiece, openEditor, pressKeys, pressSave } from '@test/editor-interactions';
import { fillInput, pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

describe('validation', () => {
  it.each([
    ['2k', '7000 30 Next 300', 'Drag 50–250'],
    ['2k', '7000', 'Rate 10–60'],
    ['5k', '1930 Next Next 26', 'Add the tenths: 19300 is 19:30.0'],
    ['2k', 'Next Next 30', 'Enter the time or the split'],
    ['2k', 'Next 5001 Next 30', 'Split 1:00.0–5:00.0'],
    ['Custom distance', '99 Next Next 1450 30', 'Distance 100–100,000 m'],
    ['Intervals', '2 Next 500 Next 100 Next 1450 30', "Enter the average, or every row's split"],
  ])('blocks %s typed as "%s" with "%s"', async (setupName, keySequence, expectedMessage) => {
    const app = await renderApp({ pieces: [] });

    await logPiece(setupName, keySequence);

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(await app.repository.listAllPieces()).toEqual([]);
  });
});

describe('an error in a new 2k', () => {
  beforeEach(async () => {
    await renderApp({ pieces: [] });
    await openEditor('2k');
  });

  it('does not appear while the field can still become valid', async () => {
    await pressKeys('7000 30 Next 12');

    expect(screen.queryByText('Drag 50–250')).toBeNull();
  });

  it('appears when the field is full', async () => {
    await pressKeys('7000 30 Next 300');

    expect(screen.getByText('Drag 50–250')).toBeVisible();
  });

  it('appears when the field loses focus', async () => {
    await pressKeys('0:42 Next');

    expect(screen.getByText('Too fast. Split 1:00.0–5:00.0')).toBeVisible();
  });

  it('receives the keypad after Save', async () => {
    await pressKeys('Next Next 30 Save 7000');

    expect(screen.getByLabelText('Total time')).toHaveDisplayValue('7:00.0');
  });

  it('disappears when another field resolves it', async () => {
    await pressKeys('Save Next 1450');

    expect(screen.queryByText('Enter the time or the split')).toBeNull();
  });

  it('reopens the picker on Save when the time is in the future', async () => {
    await pressButton(/change date and time/);
    await fillInput('Hour', '18');
    await pressButton('Done');

    await pressKeys('7000 30 Save');

    expect(screen.getByText('That time is in the future')).toBeVisible();
  });

  it('keeps notes that are too long', async () => {
    await pressKeys('7000 30');

    await fillInput('Notes', 'a'.repeat(1001));
    await pressSave();

    expect(screen.getByText('Notes up to 1,000 characters')).toBeVisible();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('a'.repeat(1001));
  });
});
