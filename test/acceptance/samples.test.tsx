import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { editPiece, logPiece, pressSave } from '@test/editor-interactions';
import { fillInput, getPieceRowLabels, navigateBack, pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

async function removeSamples() {
  await pressButton('Settings');
  await pressButton('Remove sample pieces');
}

describe('a fresh install', () => {
  it('lists six rows with the Sample badge', async () => {
    await renderApp();

    expect(getPieceRowLabels()).toHaveLength(6);
    expect(screen.getAllByText('Sample')).toHaveLength(6);
  });

  it('shows a dash for each of the 12 personal bests', async () => {
    await renderApp();

    await pressButton('Personal bests');

    expect(screen.getAllByText('—')).toHaveLength(12);
  });

  it('does not double the samples after a crash before samplesSeeded was stored', async () => {
    const app = await renderApp();
    await AsyncStorage.clear();

    await app.restartApp();

    expect(getPieceRowLabels()).toHaveLength(6);
  });
});

describe('Remove sample pieces', () => {
  it('leaves the empty state', async () => {
    await renderApp();

    await removeSamples();
    await navigateBack();

    expect(screen.getByText('No pieces yet — tap + to log your first')).toBeVisible();
  });

  it('is not undone by a restart', async () => {
    const app = await renderApp();
    await removeSamples();

    await app.restartApp();

    expect(screen.getByText('0 pieces')).toBeVisible();
  });

  it('keeps real pieces', async () => {
    const app = await renderApp();
    await logPiece('2k', '7000 30');

    await removeSamples();

    expect(await app.repository.listAllPieces()).toMatchObject([{ durationTenths: 4200 }]);
  });

  it('asks first when a sample was edited', async () => {
    const app = await renderApp();
    await editPiece(/^2000 m/);
    await fillInput('Notes', 'Mine now');
    await pressSave();

    await removeSamples();

    expect(screen.getByText('Remove sample pieces?')).toBeVisible();
    expect(await app.repository.listAllPieces()).toHaveLength(6);
  });
});
