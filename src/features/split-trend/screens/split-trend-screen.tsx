import { type ReactElement, useState } from 'react';

import { ReadErrorState, ScrollScreen } from '@shared/components';

import { SetupChips } from '../components/setup-chips';
import { SetupTrend } from '../components/setup-trend';
import { MAX_TREND_PIECE_COUNT } from '../domain/trend';
import { type TrendSetups, useTrendSetups } from '../hooks/use-trend-queries';

function TrendContent({ options, initialSetupKey }: TrendSetups): ReactElement {
  const [selectedKey, setSelectedKey] = useState(initialSetupKey);
  // Deleting a piece can remove the selected setup from the options.
  const setupKey = options.some(({ key }) => key === selectedKey) ? selectedKey : initialSetupKey;

  return (
    <>
      <SetupChips options={options} selectedKey={setupKey} onSelect={setSelectedKey} />
      <SetupTrend setupKey={setupKey} />
    </>
  );
}

export function SplitTrendScreen(): ReactElement {
  const { data: setups, isError, refetch } = useTrendSetups();

  return (
    <ScrollScreen
      title="Split trend"
      subtitle={`Up to ${MAX_TREND_PIECE_COUNT} recent pieces · taller is faster`}
    >
      {isError ? <ReadErrorState onRetry={refetch} /> : setups && <TrendContent {...setups} />}
    </ScrollScreen>
  );
}
