import type { Piece } from '@features/pieces/domain';

import type { TableRow } from './table-row';
import type { DateOrder } from './timestamps';

export interface RowContext {
  dateOrder: DateOrder;
  importedAt: Date;
  createId(): string;
}

export type RowContent = { piece: Piece } | { otherMachine: string };

export interface ImportFormat {
  name: string;
  requiredColumns: string[];
  dateColumn: string;
  /** True if rows carry the id of their piece, which then identifies a duplicate. */
  hasPieceIds: boolean;
  /** Matches a value that cannot be a truncated one, so a file can end on it without a line break. */
  completeValuePattern: RegExp;
  /** Throws an `ImportError` if the row is unusable. */
  readRow(row: TableRow, context: RowContext): RowContent;
}
