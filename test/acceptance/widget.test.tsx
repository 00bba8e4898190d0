import { fireEvent, screen } from '@testing-library/react-native';

import { buildDailyPieces, buildIntervalPiece, buildPiece } from '@test/builders';
import { deletePiece, editPiece, logPiece, pressSave } from '@test/editor-interactions';
import { failStatements, silenceErrorLog } from '@test/faults';
import {
  advanceTime,
  fillInput,
  flushUpdates,
  getPieceRowLabels,
  pressButton,
  pressControl,
} from '@test/interactions';
import { renderApp } from '@test/render-app';

import { createFakeWidgetStorage } from '../../dev/fake-widget-storage';

const EMPTY_SNAPSHOT = { latestPiece: null, personalBest2k: null };
/** The snapshot of a log that contains only `buildPiece()`. */
const SINGLE_PIECE_SNAPSHOT = {
  latestPiece: { title: '2000 m', split: '1:45.0' },
  personalBest2k: { time: '7:00.0', split: '1:45.0' },
};

async function setHomeGlance(isEnabled: boolean) {
  fireEvent(screen.getByLabelText('Home glance'), 'valueChange', isEnabled);
  await flushUpdates();
}

/** Renders the app with one piece and a snapshot writer whose next call a test can replace. */
async function renderAppWithMockWriter() {
  const widgetStorage = createFakeWidgetStorage();
  const writeWidgetSnapshot = jest.fn(widgetStorage.writeSnapshot);
  await renderApp({ pieces: [buildPiece()], services: { writeWidgetSnapshot } });
  return { widgetStorage, writeWidgetSnapshot };
}

describe('the widget snapshot at launch', () => {
  it('has the latest piece and the 2k personal best', async () => {
    const { widgetStorage } = await renderApp({
      pieces: [
        buildIntervalPiece(8, { splitTenths: 1021 }),
        ...buildDailyPieces([
          { distanceM: 500, durationTenths: 900 },
          { durationTenths: 4150 },
          { durationTenths: 4300 },
        ]),
      ],
    });

    expect(widgetStorage.lastSnapshot).toEqual({
      latestPiece: { title: '8×500 m/1:00r', split: '1:42.1' },
      personalBest2k: { time: '6:55.0', split: '1:43.7' },
    });
  });

  it('excludes the sample pieces', async () => {
    const { widgetStorage } = await renderApp();

    expect(widgetStorage.lastSnapshot).toEqual(EMPTY_SNAPSHOT);
  });

  it('has no personal best without a 2k', async () => {
    const { widgetStorage } = await renderApp({
      pieces: [buildPiece({ distanceM: 5000, durationTenths: 12890 })],
    });

    expect(widgetStorage.lastSnapshot).toEqual({
      latestPiece: { title: '5000 m', split: '2:08.9' },
      personalBest2k: null,
    });
  });

  it('marks a 2k time that is estimated from the split', async () => {
    const { widgetStorage } = await renderApp({ pieces: [buildPiece({ durationTenths: null })] });

    expect(widgetStorage.lastSnapshot.personalBest2k).toEqual({ time: '≈7:00.0', split: '1:45.0' });
  });

  it('is cleared while Home glance is off', async () => {
    const { widgetStorage } = await renderApp({
      pieces: [buildPiece()],
      preferences: { glanceEnabled: false },
    });

    expect(widgetStorage.lastSnapshot).toBeNull();
  });
});

describe('the widget snapshot after a change to the log', () => {
  it('follows a saved piece', async () => {
    const { widgetStorage } = await renderApp({ pieces: [] });

    await logPiece('2k', '7000 30');

    expect(widgetStorage.lastSnapshot).toEqual(SINGLE_PIECE_SNAPSHOT);
  });

  it('follows an edited piece', async () => {
    const { widgetStorage } = await renderApp({ pieces: [buildPiece()] });

    await editPiece(/^2000 m/);
    await fillInput('Total time', '6:56.0');
    await pressSave();

    expect(widgetStorage.lastSnapshot.personalBest2k).toEqual({ time: '6:56.0', split: '1:44.0' });
  });

  it('returns to the previous piece after a deletion', async () => {
    const { widgetStorage } = await renderApp({
      pieces: buildDailyPieces([{ durationTenths: 4200 }, { durationTenths: 4150 }]),
    });

    await deletePiece(/, 1:43.7,/);

    expect(widgetStorage.lastSnapshot).toEqual(SINGLE_PIECE_SNAPSHOT);
  });

  it('stays cleared while Home glance is off', async () => {
    const { widgetStorage } = await renderApp({
      pieces: [],
      preferences: { glanceEnabled: false },
    });

    await logPiece('2k', '7000 30');

    expect(widgetStorage.lastSnapshot).toBeNull();
  });
});

describe('the widget snapshot after a change in Settings', () => {
  async function renderSettings(preferences = {}) {
    const app = await renderApp({ pieces: [buildPiece()], preferences });
    await pressButton('Settings');
    return app;
  }

  it('applies the split style to splits but not to the time', async () => {
    const { widgetStorage } = await renderSettings();

    await pressControl('radio', '1:45');

    expect(widgetStorage.lastSnapshot).toEqual({
      latestPiece: { title: '2000 m', split: '1:45' },
      personalBest2k: { time: '7:00.0', split: '1:45' },
    });
  });

  it('is cleared when Home glance is turned off', async () => {
    const { widgetStorage } = await renderSettings();

    await setHomeGlance(false);

    expect(widgetStorage.lastSnapshot).toBeNull();
  });

  it('is restored when Home glance is turned on', async () => {
    const { widgetStorage } = await renderSettings({ glanceEnabled: false });

    await setHomeGlance(true);

    expect(widgetStorage.lastSnapshot).toEqual(SINGLE_PIECE_SNAPSHOT);
  });

  it('is empty after all data is deleted', async () => {
    const { widgetStorage } = await renderSettings();

    await pressButton('Delete all data');
    await fillInput('Type DELETE to confirm', 'DELETE');
    await pressButton('Delete everything');

    expect(widgetStorage.lastSnapshot).toEqual(EMPTY_SNAPSHOT);
  });

  it('is kept when the pieces cannot be read', async () => {
    const { widgetStorage, faults } = await renderSettings();
    failStatements(faults, /SELECT/);

    await pressControl('radio', '1:45');

    expect(widgetStorage.lastSnapshot).toEqual(SINGLE_PIECE_SNAPSHOT);
  });
});

describe('a failed snapshot write', () => {
  async function logPieceWithFailedWrite() {
    const logSpy = silenceErrorLog();
    const { widgetStorage, writeWidgetSnapshot } = await renderAppWithMockWriter();
    writeWidgetSnapshot.mockRejectedValueOnce(new Error('Disk full'));
    await logPiece('2k', '6550 30');
    return { widgetStorage, logSpy };
  }

  it('does not fail the save', async () => {
    await logPieceWithFailedWrite();

    expect(getPieceRowLabels()).toHaveLength(2);
    expect(screen.queryByText("Couldn't save — try again")).toBeNull();
  });

  it('is logged and leaves the previous snapshot', async () => {
    const { widgetStorage, logSpy } = await logPieceWithFailedWrite();

    expect(logSpy).toHaveBeenLastCalledWith(
      'Writing the widget snapshot failed',
      new Error('Disk full'),
    );
    expect(widgetStorage.lastSnapshot).toEqual(SINGLE_PIECE_SNAPSHOT);
  });

  it('is retried after a change that leaves the snapshot the same', async () => {
    const { widgetStorage } = await logPieceWithFailedWrite();

    await editPiece(/, 1:43.7,/);
    await fillInput('Rate', '32');
    await pressSave();

    expect(widgetStorage.lastSnapshot.personalBest2k).toEqual({ time: '6:55.0', split: '1:43.7' });
  });
});

describe('a slow snapshot write', () => {
  const WRITE_DURATION_MS = 60_000;

  it('does not overwrite a later snapshot', async () => {
    const { widgetStorage, writeWidgetSnapshot } = await renderAppWithMockWriter();
    writeWidgetSnapshot.mockImplementationOnce(async (snapshot) => {
      await new Promise((resolve) => setTimeout(resolve, WRITE_DURATION_MS));
      await widgetStorage.writeSnapshot(snapshot);
    });
    await pressButton('Settings');

    await pressControl('radio', '1:45');
    await setHomeGlance(false);
    await advanceTime(WRITE_DURATION_MS);

    expect(widgetStorage.lastSnapshot).toBeNull();
  });
});
