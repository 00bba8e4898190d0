import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { WidgetSnapshot } from '@core/services';

export const SNAPSHOT: WidgetSnapshot = {
  latestPiece: { title: '8×500 m/1:00r', split: '1:42.1' },
  personalBest2k: { time: '6:55.0', split: '1:43.7' },
};

export function readSwiftSource(fileName: string) {
  return readFileSync(path.join(__dirname, '../../../../targets/widget', fileName), 'utf8');
}
