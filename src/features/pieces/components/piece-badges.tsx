import type { ReactElement } from 'react';

import { Badge } from '@shared/components';

interface PieceBadgesProps {
  isPersonalBest: boolean;
  isSample: boolean;
}

export function PieceBadges({ isPersonalBest, isSample }: PieceBadgesProps): ReactElement {
  return (
    <>
      {isPersonalBest && <Badge label="PB" variant="gold" />}
      {isSample && <Badge label="Sample" variant="neutral" />}
    </>
  );
}
