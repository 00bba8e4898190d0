import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { useAppNavigation } from '@core/navigation';
import { type PersonalBest, PersonalBestBanner, useLastSave } from '@features/pieces';
import { Icon, Touchable } from '@shared/components';

/** Shown from the save that set a personal best until the next save or the board's opening. */
export function NewPersonalBestLink({
  personalBests,
}: {
  personalBests: PersonalBest[];
}): ReactElement | null {
  const navigation = useAppNavigation();
  const lastSave = useLastSave();
  const personalBest = personalBests.find(({ piece }) => piece.id === lastSave?.pieceId);

  if (!personalBest || !lastSave?.isNewPersonalBest) {
    return null;
  }
  return (
    <Touchable className="mx-4 mb-2 mt-1" onPress={() => navigation.navigate('PersonalBestBoard')}>
      <PersonalBestBanner
        personalBest={personalBest}
        accessory={<Icon source={ChevronRight} color="accent-foreground" />}
      />
    </Touchable>
  );
}
