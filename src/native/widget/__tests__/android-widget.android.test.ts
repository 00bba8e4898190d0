import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry, NativeModules } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { handleWidgetTask, writeAndroidSnapshot } from '../android-widget';
import { SNAPSHOT } from './fixtures';

// Only the native module is replaced, so the library itself builds and validates each widget tree.
jest.mock('react-native-android-widget', () => {
  jest.requireActual('react-native').NativeModules.AndroidWidget = {
    getWidgetInfo: jest.fn(),
    drawWidgetById: jest.fn(),
  };
  return jest.requireActual('react-native-android-widget');
});

const { getWidgetInfo, drawWidgetById } = NativeModules.AndroidWidget;

const SMALL_WIDGET = { widgetName: 'SmallGlance', widgetId: 1, width: 150, height: 180 };
const MEDIUM_WIDGET = { widgetName: 'MediumGlance', widgetId: 2, width: 320, height: 100 };
const NO_2K_SNAPSHOT = { ...SNAPSHOT, personalBest2k: null };
const EMPTY_SNAPSHOT = { latestPiece: null, personalBest2k: null };

function setHomeScreenWidgets(widgets) {
  getWidgetInfo.mockImplementation(async (name) =>
    widgets.filter(({ widgetName }) => widgetName === name),
  );
}

function getLastDrawnTree() {
  return drawWidgetById.mock.lastCall[0].light;
}

function listTexts(tree) {
  return tree.type === 'TextWidget' ? [tree.props.text] : tree.children.flatMap(listTexts);
}

async function runHeadlessTask(taskData) {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerWidgetTaskHandler(handleWidgetTask);
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  await getTask()(taskData);
}

beforeEach(() => {
  drawWidgetById.mockClear();
  setHomeScreenWidgets([SMALL_WIDGET]);
});

describe.each([
  {
    state: 'with a 2k personal best',
    snapshot: SNAPSHOT,
    smallTexts: ['LATEST', '1:42.1', '8×500 m/1:00r', '2K PB', '6:55.0', '1:43.7'],
    mediumTexts: ['LATEST', '1:42.1', '8×500 m/1:00r', '2K PB', '6:55.0', '1:43.7 /500 m'],
    label: 'Latest piece, 8×500 m/1:00r, split 1:42.1. 2k personal best, 6:55.0, split 1:43.7',
  },
  {
    state: 'without a 2k',
    snapshot: NO_2K_SNAPSHOT,
    smallTexts: ['LATEST', '1:42.1', '8×500 m/1:00r', '2K PB', '—', 'No 2k yet'],
    label: 'Latest piece, 8×500 m/1:00r, split 1:42.1. No 2k personal best yet',
  },
  {
    state: 'without pieces',
    snapshot: EMPTY_SNAPSHOT,
    smallTexts: ['No pieces yet', 'Tap to open'],
    label: 'No pieces yet',
  },
  {
    state: 'with Home glance off',
    snapshot: null,
    smallTexts: ['Turn on Home glance in Settings', 'Tap to open'],
    label: 'Turn on Home glance in Settings',
  },
])('the widget $state', ({ snapshot, smallTexts, mediumTexts = smallTexts, label }) => {
  it.each([
    ['small', SMALL_WIDGET, smallTexts],
    ['medium', MEDIUM_WIDGET, mediumTexts],
  ])('draws the %s layout', async (_size, widget, expectedTexts) => {
    setHomeScreenWidgets([widget]);

    await writeAndroidSnapshot(snapshot);

    expect(listTexts(getLastDrawnTree())).toEqual(expectedTexts);
  });

  it('has an accessibility label', async () => {
    await writeAndroidSnapshot(snapshot);

    expect(getLastDrawnTree().props.accessibilityLabel).toBe(label);
  });

  it('opens the piece list when tapped', async () => {
    await writeAndroidSnapshot(snapshot);

    expect(getLastDrawnTree().props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'ergslate://pieces' },
    });
  });
});

describe('writeAndroidSnapshot', () => {
  it('redraws every widget on the home screen', async () => {
    setHomeScreenWidgets([SMALL_WIDGET, MEDIUM_WIDGET, { ...MEDIUM_WIDGET, widgetId: 3 }]);

    await writeAndroidSnapshot(SNAPSHOT);

    expect(drawWidgetById.mock.calls.map(([, , widgetId]) => widgetId)).toEqual([1, 2, 3]);
  });

  it('rejects without redrawing when the snapshot cannot be stored', async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));

    await expect(writeAndroidSnapshot(SNAPSHOT)).rejects.toThrow('Disk full');

    expect(drawWidgetById).not.toHaveBeenCalled();
  });
});

describe('handleWidgetTask', () => {
  beforeEach(async () => {
    setHomeScreenWidgets([]);
    await writeAndroidSnapshot(SNAPSHOT);
  });

  it.each(['WIDGET_ADDED', 'WIDGET_UPDATE'])(
    'draws the stored snapshot on %s',
    async (widgetAction) => {
      await runHeadlessTask({ ...SMALL_WIDGET, widgetAction });

      expect(listTexts(getLastDrawnTree())).toContain('6:55.0');
    },
  );

  it('draws the medium layout when a small widget is widened', async () => {
    await runHeadlessTask({ ...SMALL_WIDGET, width: 250, widgetAction: 'WIDGET_RESIZED' });

    expect(listTexts(getLastDrawnTree())).toContain('1:43.7 /500 m');
  });

  it('draws the off state after the snapshot is cleared', async () => {
    await writeAndroidSnapshot(null);

    await runHeadlessTask({ ...SMALL_WIDGET, widgetAction: 'WIDGET_ADDED' });

    expect(listTexts(getLastDrawnTree())).toContain('Turn on Home glance in Settings');
  });
});
