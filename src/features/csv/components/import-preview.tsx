import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatDistance, PanelRow, PanelStat, ResultPanel } from '@features/pieces';
import { ListCard, Text } from '@shared/components';
import { useAnnouncement } from '@shared/hooks';
import { groupThousands, mergeClassNames } from '@shared/utils';

import type { FileProblems, ImportSummary } from '../domain/import-summary';
import { ProblemList } from './problem-list';

interface CountRowProps {
  label: string;
  count: number;
  problems?: FileProblems[];
}

function CountRow({ label, count, problems }: CountRowProps): ReactElement {
  return (
    <View>
      <View
        accessible
        role="group"
        aria-label={`${label}: ${count}`}
        className="min-h-12 flex-row items-center justify-between gap-3 py-2"
      >
        <Text className="shrink">{label}</Text>
        <Text variant="rowTitle" className={mergeClassNames(problems && 'text-error')}>
          {groupThousands(count)}
        </Text>
      </View>
      {problems && <ProblemList problems={problems} />}
    </View>
  );
}

export function ImportPreview({ summary }: { summary: ImportSummary }): ReactElement {
  const { newPieces, duplicateCount, otherMachineCount, unusableRowCount, unreadableFiles } =
    summary;

  useAnnouncement(summary.title);

  if (!summary.hasReadableFile) {
    return (
      <>
        <Text className="pb-3 text-muted">Nothing in your log has changed.</Text>
        <ProblemList problems={unreadableFiles} />
      </>
    );
  }
  return (
    <>
      <Text variant="caption" className="-mt-1 pb-2">
        {summary.subtitle}
      </Text>
      {newPieces.length > 0 && (
        <ResultPanel className="my-1">
          <PanelRow>
            <PanelStat label="New pieces" value={groupThousands(newPieces.length)} />
            <PanelStat label="Distance" value={formatDistance(summary.distanceM)} />
          </PanelRow>
        </ResultPanel>
      )}
      <ListCard className="rounded-none border-0">
        {duplicateCount > 0 && <CountRow label="Already in your log" count={duplicateCount} />}
        {otherMachineCount > 0 && (
          <CountRow label={summary.otherMachinesLabel} count={otherMachineCount} />
        )}
        {unusableRowCount > 0 && (
          <CountRow
            label="Can't be imported"
            count={unusableRowCount}
            problems={summary.unusableRows}
          />
        )}
        {unreadableFiles.length > 0 && (
          <CountRow
            label="Files that can't be read"
            count={unreadableFiles.length}
            problems={unreadableFiles}
          />
        )}
      </ListCard>
    </>
  );
}
