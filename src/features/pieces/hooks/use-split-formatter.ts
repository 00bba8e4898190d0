import { usePreference } from '@features/preferences';

import { formatSplit } from '../domain';

/** Returns a function that formats a split in the user's display style. */
export function useSplitFormatter(): (splitTenths: number) => string {
  const splitStyle = usePreference('splitStyle');
  return (splitTenths) => formatSplit(splitTenths, splitStyle);
}
