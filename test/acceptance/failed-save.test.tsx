import { screen } from '@testing-library/react-native';

import { logPiece, pressSave } from '@test/editor-interactions';
import { failStatements, silenceErrorLog } from '@test/faults';
import { getPieceRowLabels } from '@test/interactions';
import { renderApp } from '@test/render-app';

describe('a failed write', () => {
  async function failSave() {
    const app = await renderApp({ pieces: [] });
    failStatements(app.faults, /^COMMIT/);
    await logPiece('2k', '7000 30');
    return app;
  }

  it('shows a toast and keeps the form', async () => {
    await failSave();

    expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Total time')).toHaveDisplayValue('7:00.0');
  });

  it('can be retried', async () => {
    const app = await failSave();
    app.faults.beforeStatement = undefined;

    await pressSave();

    expect(getPieceRowLabels()).toHaveLength(1);
  });

  it('is not reported when only the haptic fails', async () => {
    silenceErrorLog();
    await renderApp({
      pieces: [],
      services: { playLightHaptic: () => Promise.reject(new Error('No haptics')) },
    });

    await logPiece('2k', '7000 30');

    expect(getPieceRowLabels()).toHaveLength(1);
    expect(screen.queryByText("Couldn't save — try again")).toBeNull();
  });
});
