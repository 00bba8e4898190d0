export { useAnnouncement } from './use-announcement';
export { useIsNarrowLayout } from './use-is-narrow-layout';
