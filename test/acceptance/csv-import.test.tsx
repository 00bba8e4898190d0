import { fireEvent, screen } from '@testing-library/react-native';

import { buildConcept2Csv, buildPickedFile } from '@features/csv/__tests__/fixtures';
import { formatExportCsv } from '@features/csv/domain/export-csv';
import { buildDailyPieces, buildIntervalPiece, buildPiece } from '@test/builders';
import { failStatements, silenceErrorLog } from '@test/faults';
import { flushUpdates, getPieceRowLabels, pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

const SEASON_FILE = buildPickedFile(
  buildConcept2Csv(
    {},
    { Date: '2024-05-03 07:00:00', 'Work Time (Seconds)': '1300' },
    { Type: 'SkiErg' },
    { Type: 'BikeErg' },
    { 'Work Distance': '' },
  ),
  'season.csv',
);

/** Larger than one batch of the repository's import. */
const LARGE_FILE = buildPickedFile(formatExportCsv(buildDailyPieces(new Array(400).fill({})), []));

async function pickFiles(...files) {
  const pickCsvFiles = jest.fn(async () => files);
  const app = await renderApp({ pieces: [], services: { pickCsvFiles } });
  await pressButton('Import CSV');
  return { ...app, pickCsvFiles };
}

function interceptSecondBatch(faults, intercept) {
  let batchCount = 0;
  faults.beforeStatement = (sql) => {
    if (!sql.includes('INSERT INTO pieces')) {
      return undefined;
    }
    batchCount += 1;
    return batchCount === 2 ? intercept() : undefined;
  };
}

describe('the import preview', () => {
  it('names the source, the dates and the distance', async () => {
    await pickFiles(SEASON_FILE);

    expect(screen.getByRole('heading', { name: 'Import from Concept2 Logbook' })).toBeOnTheScreen();
    expect(screen.getByText('1 file · 3 May 2024 to 27 Apr 2025')).toBeOnTheScreen();
    expect(screen.getByText('10,000 m')).toBeOnTheScreen();
  });

  it('accounts for every row of every file', async () => {
    await pickFiles(SEASON_FILE, SEASON_FILE);

    expect(screen.getByRole('button', { name: 'Import 2 pieces' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Already in your log: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('BikeErg and SkiErg, left out: 4')).toBeOnTheScreen();
    expect(screen.getByLabelText("Can't be imported: 2")).toBeOnTheScreen();
  });

  it('gives the file, row number and reason of an unusable row', async () => {
    await pickFiles(SEASON_FILE);

    expect(screen.getByText('season.csv')).toBeOnTheScreen();
    expect(screen.getByText('Row 6: Work Distance is empty')).toBeOnTheScreen();
  });

  it('lists further unusable rows on request', async () => {
    await pickFiles(buildPickedFile(buildConcept2Csv(...new Array(8).fill({ Date: '' }))));

    await pressButton('Show 3 more');

    expect(screen.getAllByText(/Date is empty/)).toHaveLength(8);
  });

  it('offers the readable file when another is unreadable', async () => {
    await pickFiles(buildPickedFile(''), SEASON_FILE);

    expect(screen.getByText('This file is empty.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import 2 pieces' })).toBeOnTheScreen();
  });

  it('writes nothing when it is cancelled', async () => {
    const { repository } = await pickFiles(SEASON_FILE);

    await pressButton('Cancel');

    expect(screen.queryByText('Import 2 pieces')).not.toBeOnTheScreen();
    expect(await repository.listAllPieces()).toEqual([]);
  });
});

describe('a confirmed import', () => {
  it('closes the sheet, lists the pieces and shows a toast', async () => {
    await pickFiles(SEASON_FILE);

    await pressButton('Import 2 pieces');

    expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
    expect(getPieceRowLabels()).toHaveLength(2);
    expect(screen.getByText('Imported 2 pieces')).toBeOnTheScreen();
  });

  it('fills the personal best board without a banner', async () => {
    await pickFiles(SEASON_FILE);

    await pressButton('Import 2 pieces');
    await pressButton('Personal bests');

    expect(screen.getByText('21:29.5')).toBeOnTheScreen();
    expect(screen.queryByText(/New PB for/)).not.toBeOnTheScreen();
  });

  it('leaves nothing new for a second import', async () => {
    await pickFiles(SEASON_FILE);
    await pressButton('Import 2 pieces');

    await pressButton('Settings');
    await pressButton('Import CSV');

    expect(screen.getByRole('heading', { name: 'Nothing new to import' })).toBeOnTheScreen();
  });

  it('restores a backup beside the samples of a fresh install', async () => {
    const pieces = [buildPiece({ notes: 'Felt "easy"' }), buildIntervalPiece(4)];
    const backup = buildPickedFile(formatExportCsv(pieces, []));
    const { repository } = await renderApp({ services: { pickCsvFiles: async () => [backup] } });

    await pressButton('Settings');
    await pressButton('Import CSV');
    await pressButton('Import 2 pieces');

    const storedPieces = await repository.listAllPieces();
    expect(storedPieces).toHaveLength(8);
    expect(storedPieces).toEqual(expect.arrayContaining(pieces));
  });

  it('shows the progress of a long write', async () => {
    const { faults } = await pickFiles(LARGE_FILE);
    interceptSecondBatch(faults, () => new Promise(() => undefined));

    await pressButton('Import 400 pieces');

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
  });

  it('changes nothing when the write fails half way', async () => {
    silenceErrorLog();
    const { faults, repository } = await pickFiles(LARGE_FILE);
    interceptSecondBatch(faults, () => Promise.reject(new Error('SQLITE_FULL')));

    await pressButton('Import 400 pieces');

    expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
    expect(screen.getByText('Nothing was imported')).toBeOnTheScreen();
    expect(await repository.listAllPieces()).toEqual([]);
  });

  it('can be retried after a failed write', async () => {
    const { faults } = await pickFiles(SEASON_FILE);
    failStatements(faults, /INSERT/);
    await pressButton('Import 2 pieces');
    faults.beforeStatement = undefined;

    await pressButton('Import 2 pieces');

    expect(getPieceRowLabels()).toHaveLength(2);
  });
});

describe('picking files', () => {
  it('shows nothing when the picker is cancelled', async () => {
    await pickFiles();

    expect(screen.queryByRole('button', { name: /Cancel|Close/ })).not.toBeOnTheScreen();
    expect(screen.queryByText(/Couldn't/)).not.toBeOnTheScreen();
  });

  it('opens one picker on a double tap', async () => {
    const pickCsvFiles = jest.fn(async () => []);
    await renderApp({ pieces: [], services: { pickCsvFiles } });

    fireEvent.press(screen.getByRole('button', { name: 'Import CSV' }));
    await pressButton('Import CSV');

    expect(pickCsvFiles).toHaveBeenCalledTimes(1);
  });

  it('shows a toast when the picker fails', async () => {
    silenceErrorLog();
    const pickCsvFiles = () => Promise.reject(new Error('Copying the document failed'));
    await renderApp({ pieces: [], services: { pickCsvFiles } });

    await pressButton('Import CSV');

    expect(screen.getByText("Couldn't open the file — try again")).toBeOnTheScreen();
  });

  it('shows a toast when the log cannot be read', async () => {
    const pickCsvFiles = async () => [SEASON_FILE];
    const { faults } = await renderApp({ pieces: [], services: { pickCsvFiles } });
    failStatements(faults, /SELECT/);

    await pressButton('Import CSV');

    expect(screen.getByText("Couldn't import — try again")).toBeOnTheScreen();
    expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
  });

  it('offers another file after an unreadable one', async () => {
    const { pickCsvFiles } = await pickFiles(buildPickedFile('Name,Phone\n'));
    pickCsvFiles.mockResolvedValue([SEASON_FILE]);

    await pressButton('Choose another file');

    expect(screen.getByRole('button', { name: 'Import 2 pieces' })).toBeOnTheScreen();
  });

  it('ignores a cancelled read that finishes during the next import', async () => {
    let resolveRead;
    const readBytes = () => new Promise((resolve) => (resolveRead = resolve));
    const { pickCsvFiles } = await pickFiles({ ...LARGE_FILE, readBytes });
    await pressButton('Cancel');
    pickCsvFiles.mockResolvedValue([SEASON_FILE]);
    await pressButton('Import CSV');

    resolveRead(LARGE_FILE.readBytes());
    await flushUpdates();

    expect(screen.getByRole('button', { name: 'Import 2 pieces' })).toBeOnTheScreen();
  });
});
