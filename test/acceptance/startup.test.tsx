import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { buildPiece } from '@test/builders';
import { failStatements, silenceErrorLog } from '@test/faults';
import { getPieceRowLabels, pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

beforeEach(() => {
  silenceErrorLog();
});

describe.each([
  ['the database cannot be opened', /user_version/, "Couldn't open your log"],
  ['the list cannot be read', /OFFSET/, "Couldn't read your log"],
])('when %s', (_description, failingStatement, expectedTitle) => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ pieces: [buildPiece()] });
    failStatements(app.faults, failingStatement);
    await app.restartApp();
  });

  it('shows an error instead of an empty log', () => {
    expect(screen.getByText(expectedTitle)).toBeVisible();
    expect(screen.queryByText(/No pieces yet/)).toBeNull();
  });

  it('shows the log after a successful Retry', async () => {
    app.faults.beforeStatement = undefined;

    await pressButton('Retry');

    expect(getPieceRowLabels()).toHaveLength(1);
  });
});

describe('startup', () => {
  it('refuses a database from a newer version and leaves it intact', async () => {
    const app = await renderApp({ pieces: [buildPiece()] });
    await app.connection.execAsync('PRAGMA user_version = 99');

    await app.restartApp();

    expect(screen.getByText(/newer version of Ergslate/)).toBeVisible();
    expect(await app.repository.listAllPieces()).toHaveLength(1);
  });

  it('does not treat unreadable settings as a first launch', async () => {
    const app = await renderApp({ pieces: [] });
    jest.mocked(AsyncStorage.multiGet).mockRejectedValueOnce(new Error('Read failed'));

    await app.restartApp();

    expect(screen.getByText("Couldn't open your log")).toBeVisible();
    expect(await app.repository.listAllPieces()).toEqual([]);
  });

  it('uses the default for a stored setting that is invalid', async () => {
    const app = await renderApp({ pieces: [buildPiece()] });
    await AsyncStorage.setItem('settings.splitStyle', 'hundredths');

    await app.restartApp();

    expect(screen.getByText('1:45.0')).toBeVisible();
  });

  it('shows an error screen when a stored piece cannot be rendered', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const app = await renderApp({ pieces: [buildPiece()] });
    await app.connection.execAsync('UPDATE pieces SET distance_m = NULL, duration_tenths = NULL');

    await app.restartApp();

    expect(screen.getByText('Something went wrong')).toBeVisible();
  });
});
