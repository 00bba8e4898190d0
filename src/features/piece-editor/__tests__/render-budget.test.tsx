import { screen } from '@testing-library/react-native';
import { memo, Profiler, useCallback } from 'react';
import Sortable from 'react-native-sortables';

import { buildIntervalPiece } from '@test/builders';
import { openEditor, pressKeys } from '@test/editor-interactions';
import { renderApp } from '@test/render-app';

const SortableGrid = Sortable.Grid;
const renderedRowIndexes = new Set<number>();

function ProfiledGrid({ renderItem, ...props }) {
  const renderProfiledItem = useCallback(
    (itemInfo) => (
      <Profiler id="row" onRender={() => renderedRowIndexes.add(itemInfo.index)}>
        {renderItem(itemInfo)}
      </Profiler>
    ),
    [renderItem],
  );
  return <SortableGrid {...props} renderItem={renderProfiledItem} />;
}

describe('with 50 rows', () => {
  beforeEach(async () => {
    jest.replaceProperty(Sortable, 'Grid', memo(ProfiledGrid));
    await renderApp({ pieces: [buildIntervalPiece(50)] });
    await openEditor('50×500 m/1:00r');
    renderedRowIndexes.clear();
  });

  it('a keypress renders only its own row', async () => {
    await pressKeys('145');

    expect(screen.getByLabelText('Row 1 split')).toHaveDisplayValue('1:45');
    expect([...renderedRowIndexes]).toEqual([0]);
  });

  it('advancing renders only the row that it leaves and the row that it enters', async () => {
    await pressKeys('1450 30');

    expect([...renderedRowIndexes]).toEqual([0, 1]);
  });
});
