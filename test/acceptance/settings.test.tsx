import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { buildPiece } from '@test/builders';
import { openEditor, typeOnKeyboard } from '@test/editor-interactions';
import { silenceErrorLog } from '@test/faults';
import { fillInput, navigateBack, pressButton, pressControl } from '@test/interactions';
import { renderApp } from '@test/render-app';

let app;

beforeEach(async () => {
  app = await renderApp({ pieces: [buildPiece({ durationTenths: 4799 })] });
  await pressButton('Settings');
});

describe('the default drag factor', () => {
  it('prefills the editor after a restart', async () => {
    await fillInput('Default drag factor', '135');
    await app.restartApp();

    await openEditor('2k');

    expect(screen.getByLabelText('Drag')).toHaveDisplayValue('135');
  });

  it('steps by one', async () => {
    await pressButton('Increase default drag factor');

    expect(screen.getByLabelText('Default drag factor')).toHaveDisplayValue('121');
  });

  it('rejects a value outside the limit', async () => {
    await fillInput('Default drag factor', '');
    await typeOnKeyboard('Default drag factor', '999');

    expect(screen.getByText('Drag 50–250')).toBeVisible();
    expect(await AsyncStorage.getItem('settings.defaultDrag')).toBe('120');
  });
});

describe('the m:ss split style', () => {
  beforeEach(async () => {
    await pressControl('radio', '1:45');
    await navigateBack();
  });

  it('truncates splits in the list at once', () => {
    expect(screen.getByText('1:59')).toBeVisible();
  });

  it('keeps the tenths of total times', async () => {
    await pressButton('Personal bests');

    expect(screen.getByText('7:59.9')).toBeVisible();
  });
});

describe('the compact density', () => {
  it('shows each field of a row in its own column after a restart', async () => {
    await pressControl('radio', 'Compact');

    await app.restartApp();

    expect(screen.getByRole('button', { name: /^2000 m/ })).toHaveTextContent(
      ['2 Jan', '2000 m', 'PB', '1:59.9', '30', '125', 'Steady'].join(''),
    );
  });

  it('reverts with a toast when it cannot be stored', async () => {
    silenceErrorLog();
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('Disk full'));

    await pressControl('radio', 'Compact');

    expect(screen.getByRole('radio', { name: 'Comfortable' })).toBeChecked();
    expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  async function deleteAllData() {
    await pressButton('Delete all data');
    await fillInput('Type DELETE to confirm', 'Delete ');
    await pressButton('Delete everything');
  }

  it('is disabled until the word is typed', async () => {
    await pressButton('Delete all data');

    await fillInput('Type DELETE to confirm', 'DELET');

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  it('leaves an empty list, with no samples, after a restart', async () => {
    await deleteAllData();

    await app.restartApp();

    expect(screen.getByText('No pieces yet — tap + to log your first')).toBeVisible();
  });

  it('resets the settings', async () => {
    await fillInput('Default drag factor', '135');

    await deleteAllData();

    expect(screen.getByLabelText('Default drag factor')).toHaveDisplayValue('120');
  });

  it('deletes cached exports', async () => {
    app.sharedFiles.push({ name: 'ergslate-2027-01-08.csv', text: '' });

    await deleteAllData();

    expect(app.sharedFiles).toEqual([]);
  });
});
