import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button, Text } from '@shared/components';

import type { FileProblems } from '../domain/import-summary';

const INITIAL_MESSAGE_COUNT = 5;
const MESSAGE_PAGE_SIZE = 50;

function FileProblemsCard({ fileName, messages }: FileProblems): ReactElement {
  const [visibleCount, setVisibleCount] = useState(INITIAL_MESSAGE_COUNT);
  const nextPageCount = Math.min(messages.length - visibleCount, MESSAGE_PAGE_SIZE);

  return (
    <View className="gap-1.5 rounded-2xl bg-elevated px-4 py-3">
      <Text variant="strong" numberOfLines={1} ellipsizeMode="middle" className="text-[14px]">
        {fileName}
      </Text>
      {messages.slice(0, visibleCount).map((message) => (
        <Text key={message} className="text-[14px] text-muted">
          {message}
        </Text>
      ))}
      {nextPageCount > 0 && (
        <Button
          label={`Show ${nextPageCount} more`}
          variant="link"
          className="-mb-2 -mt-1 self-start px-0"
          onPress={() => setVisibleCount(visibleCount + nextPageCount)}
        />
      )}
    </View>
  );
}

export function ProblemList({ problems }: { problems: FileProblems[] }): ReactElement {
  return (
    <View className="gap-2 pb-2">
      {/* Keyed by index because two picked files can have the same name. */}
      {problems.map((fileProblems, index) => (
        <FileProblemsCard key={index} {...fileProblems} />
      ))}
    </View>
  );
}
