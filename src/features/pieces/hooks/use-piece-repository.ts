import { createContext, useContext } from 'react';

import type { PieceRepository } from '../data/piece-repository';

export const PieceRepositoryContext = createContext<PieceRepository | null>(null);

export function usePieceRepository(): PieceRepository {
  const repository = useContext(PieceRepositoryContext);
  if (!repository) {
    throw new Error('usePieceRepository requires a PieceRepositoryContext provider');
  }
  return repository;
}
