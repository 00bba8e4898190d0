import { useEffect, useState } from 'react';

import { clearPersonalBestAnnouncement } from '@features/pieces';
import { getPreferences } from '@features/preferences';

/** Returns the piece whose personal best was unannounced at mount, and marks it announced. */
export function useAnnouncedPieceId(): string | null {
  const [pieceId] = useState(() => getPreferences().lastPbPieceId);

  useEffect(() => {
    if (pieceId !== null) {
      clearPersonalBestAnnouncement();
    }
  }, [pieceId]);

  return pieceId;
}
