import type { SqlConnection, SqlDatabase } from '@core/database';

import type { ListFilter, PersonalBest, Piece, PresetKey } from '../domain';
import * as filterQueries from './filter-queries';
import * as personalBestQueries from './personal-best-queries';
import * as pieceQueries from './piece-queries';
import * as pieceWrites from './piece-writes';
import * as setupQueries from './setup-queries';

/** Each write is one transaction that includes the recomputation of personal bests. */
export interface PieceRepository {
  findPiece(pieceId: string): Promise<Piece | null>;
  findLatestRealPiece(): Promise<Piece | null>;
  /** Oldest first, including samples. */
  listAllPieces(): Promise<Piece[]>;
  /** Real pieces marked as PB candidates, newest first. */
  listCandidates(): Promise<Piece[]>;
  countPieces(): Promise<pieceQueries.PieceCounts>;

  listFilteredPieces(filter: ListFilter, range: filterQueries.PageRange): Promise<Piece[]>;
  getFilterTotals(filter: ListFilter): Promise<filterQueries.FilterTotals>;
  matchesFilter(pieceId: string, filter: ListFilter): Promise<boolean>;

  /** The latest real piece whose preset has at least two real pieces. */
  findLatestRepeatedPresetPiece(): Promise<Piece | null>;
  /** The latest real piece of each matching custom or interval setup, newest first. */
  listLatestPiecePerCustomSetup(criteria: setupQueries.SetupCriteria): Promise<Piece[]>;
  /** Real pieces, newest first. */
  listRecentPiecesOfSetup(setupKey: string, limit: number): Promise<Piece[]>;
  /** Never pairs a sample with a real piece. */
  findPreviousPieceOfSetup(piece: Piece): Promise<Piece | null>;

  /** The current best of each preset that has one, in preset order. */
  listPersonalBests(): Promise<PersonalBest[]>;
  /** Newest first, so the first entry is the current best. */
  listPersonalBestHistory(presetKey: PresetKey): Promise<PersonalBest[]>;

  /** Inserts `piece`, or replaces the stored piece that has its id. */
  savePiece(piece: Piece): Promise<pieceWrites.SaveOutcome>;
  /** Inserts only. Rejects, and changes nothing, if an id is already stored. */
  importPieces(pieces: Piece[], onProgress?: pieceWrites.ProgressListener): Promise<void>;
  setPbCandidate(pieceId: string, pbCandidate: boolean): Promise<void>;
  /** Does nothing unless the database is empty. */
  seedSamplePieces(samples: Piece[]): Promise<void>;
  deletePiece(pieceId: string): Promise<void>;
  deleteSamplePieces(): Promise<void>;
  deleteAllPieces(): Promise<void>;
}

type Method<Args extends unknown[], Result> = (...args: Args) => Promise<Result>;

export function createPieceRepository(database: SqlDatabase): PieceRepository {
  function bindQuery<Args extends unknown[], Result>(
    query: Method<[SqlConnection, ...Args], Result>,
  ): Method<Args, Result> {
    return (...args) => database.runQuery((connection) => query(connection, ...args));
  }

  function bindWrite<Args extends unknown[], Result>(
    write: Method<[SqlConnection, ...Args], Result>,
  ): Method<Args, Result> {
    return (...args) => database.runTransaction((connection) => write(connection, ...args));
  }

  return {
    findPiece: bindQuery(pieceQueries.findPiece),
    findLatestRealPiece: bindQuery(pieceQueries.findLatestRealPiece),
    listAllPieces: bindQuery(pieceQueries.listAllPieces),
    listCandidates: bindQuery(pieceQueries.listCandidates),
    countPieces: bindQuery(pieceQueries.countPieces),
    listFilteredPieces: bindQuery(filterQueries.listFilteredPieces),
    getFilterTotals: bindQuery(filterQueries.getFilterTotals),
    matchesFilter: bindQuery(filterQueries.matchesFilter),
    findLatestRepeatedPresetPiece: bindQuery(setupQueries.findLatestRepeatedPresetPiece),
    listLatestPiecePerCustomSetup: bindQuery(setupQueries.listLatestPiecePerCustomSetup),
    listRecentPiecesOfSetup: bindQuery(setupQueries.listRecentPiecesOfSetup),
    findPreviousPieceOfSetup: bindQuery(setupQueries.findPreviousPieceOfSetup),
    listPersonalBests: bindQuery(personalBestQueries.listPersonalBests),
    listPersonalBestHistory: bindQuery(personalBestQueries.listPersonalBestHistory),
    savePiece: bindWrite(pieceWrites.savePiece),
    importPieces: bindWrite(pieceWrites.importPieces),
    setPbCandidate: bindWrite(pieceWrites.setPbCandidate),
    seedSamplePieces: bindWrite(pieceWrites.seedSamplePieces),
    deletePiece: bindWrite(pieceWrites.deletePiece),
    deleteSamplePieces: bindWrite(pieceWrites.deleteSamplePieces),
    deleteAllPieces: bindWrite(pieceWrites.deleteAllPieces),
  };
}
