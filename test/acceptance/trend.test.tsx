import { fireEvent, screen } from '@testing-library/react-native';
import { BarChart } from 'react-native-gifted-charts';

import { buildDailyPieces, buildIntervalPiece, buildPiece } from '@test/builders';
import { advanceTime, pressButton, pressControl } from '@test/interactions';
import { renderApp } from '@test/render-app';

const BAR_ANIMATION_TIMEOUT_MS = 2000;

function build5kPieces(splitsTenths: number[]) {
  return buildDailyPieces(
    splitsTenths.map((splitTenths) => ({ distanceM: 5000, durationTenths: splitTenths * 10 })),
  );
}

async function openTrend(pieces) {
  await renderApp({ pieces });
  await pressButton('Split trend');
}

async function measureBarHeights() {
  fireEvent(screen.getByTestId('trend-chart'), 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });
  await advanceTime(BAR_ANIMATION_TIMEOUT_MS);
  return screen.UNSAFE_getByType(BarChart).props.data.map((bar) => Math.round(bar.value));
}

describe('the trend of 5ks at 1:55, 1:53 and 1:51', () => {
  beforeEach(() => openTrend(build5kPieces([1150, 1130, 1110])));

  it('draws three rising bars', async () => {
    expect(await measureBarHeights()).toEqual([55, 120, 184]);
  });

  it('shows a delta of −4.0 s', () => {
    expect(screen.getByText('−4.0 s')).toBeVisible();
  });

  it('shows the date and split of a tapped bar', async () => {
    await pressControl('radio', '1:55.0 on 1 Nov 2026');

    expect(screen.getByTestId('selected-bar')).toHaveTextContent(/1 Nov 2026.*1:55\.0/);
  });
});

describe('the trend', () => {
  it('draws equal bars for equal splits', async () => {
    await openTrend(build5kPieces([1150, 1150]));

    expect(await measureBarHeights()).toEqual([120, 120]);
  });

  it('shows only the last 12 pieces', async () => {
    await openTrend(build5kPieces(Array.from({ length: 14 }, (_, index) => 1200 - index)));

    const bars = screen.getAllByRole('radio', { name: / on / });
    expect(bars).toHaveLength(12);
    expect(bars[0]).toHaveAccessibleName('1:59.8 on 3 Nov 2026');
  });

  it('asks for two pieces when there is one real piece and one sample', async () => {
    await openTrend([buildPiece(), buildPiece({ isSample: true })]);

    expect(screen.getByText('Log at least 2 pieces at this distance')).toBeVisible();
  });

  it('opens on the most recently rowed preset that has two pieces', async () => {
    const [piece5k, piece6k] = [
      { distanceM: 5000, durationTenths: 11500 },
      { distanceM: 6000, durationTenths: 14000 },
    ];

    await openTrend(buildDailyPieces([{}, piece5k, {}, piece5k, piece6k]));

    expect(screen.getByRole('radio', { name: '5k' })).toBeChecked();
  });

  it('offers an interval setup only once it has been rowed twice', async () => {
    await openTrend([buildIntervalPiece(8), buildIntervalPiece(8), buildIntervalPiece(4)]);

    expect(screen.getByRole('radio', { name: /×500 m/ })).toHaveTextContent('8×500 m/1:00r');
  });
});
