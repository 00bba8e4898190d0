import { Profiler } from 'react';

import { openEditor, pressKeys } from '@test/editor-interactions';
import { getPieceRowLabels } from '@test/interactions';
import { renderApp } from '@test/render-app';
import { generateTrainingHistory } from '@test/training-history';

const recordListCommit = jest.fn();

function mockProfiledList(props) {
  const { FlashList } = jest.requireActual('@shopify/flash-list');
  return (
    <Profiler id="list" onRender={recordListCommit}>
      <FlashList {...props} />
    </Profiler>
  );
}

jest.mock('@shopify/flash-list', () => ({ FlashList: mockProfiledList }));

describe('with 1,000 pieces', () => {
  beforeEach(() => renderApp({ pieces: generateTrainingHistory(1000) }));

  it('the list mounts little more than one screen of rows', () => {
    expect(getPieceRowLabels().length).toBeGreaterThan(5);
    expect(getPieceRowLabels().length).toBeLessThan(25);
  });

  it('typing in the editor does not render the list behind it', async () => {
    await openEditor('2k');
    const commitCount = recordListCommit.mock.calls.length;

    await pressKeys('7000 30');

    expect(commitCount).toBeGreaterThan(0);
    expect(recordListCommit).toHaveBeenCalledTimes(commitCount);
  });
});
