export { DragStepper } from './components/drag-stepper';
export { FeelChip, FeelOption } from './components/feel-chip';
export { PersonalBestBanner } from './components/personal-best-banner';
export { PieceLink } from './components/piece-link';
export { PieceRow, type PieceRowProps } from './components/piece-row';
export { PieceRowsCard } from './components/piece-rows-card';
export { listTitlePhrases, PieceTitle } from './components/piece-title';
export { PanelCaption, PanelRow, PanelStat, ResultPanel } from './components/result-panel';
export type { FilterTotals } from './data/filter-queries';
export { clearPersonalBestAnnouncement, recordSave, useLastSave } from './data/last-save-store';
export { resetListFilter, updateListFilter, useListFilter } from './data/list-filter-store';
export type { PieceCounts } from './data/piece-queries';
export { createPieceRepository, type PieceRepository } from './data/piece-repository';
export * from './domain';
export { usePieceMutation } from './hooks/use-piece-mutation';
export {
  PIECES_QUERY_KEY,
  usePersonalBests,
  usePieceCounts,
  usePieceQuery,
} from './hooks/use-piece-query';
export { PieceRepositoryContext, usePieceRepository } from './hooks/use-piece-repository';
export { useSplitFormatter } from './hooks/use-split-formatter';
