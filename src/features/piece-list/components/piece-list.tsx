import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { holdsPersonalBest, PieceRow } from '@features/pieces';
import { usePreference } from '@features/preferences';
import { SectionHeading } from '@shared/components';
import { mergeClassNames } from '@shared/utils';

import { buildListItems, type ListItem } from '../domain/list-items';
import type { PieceListData } from '../hooks/use-piece-list';
import { CompactColumnHeadings, CompactMonthHeading, CompactPieceRow } from './compact-piece-row';

/** Lets the last row scroll clear of the add button. */
const ADD_BUTTON_CLEARANCE = 96;

interface PieceListProps {
  data: PieceListData;
  onEndReached: () => void;
}

export function PieceList({ data, onEndReached }: PieceListProps): ReactElement {
  const { filter, pieces, personalBests } = data;
  const insets = useSafeAreaInsets();
  const density = usePreference('density');
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const isCompact = density === 'compact';
  const isGroupedByMonth = filter.sort === 'date';
  const items = useMemo(() => buildListItems(pieces, isGroupedByMonth), [pieces, isGroupedByMonth]);
  const firstPieceId = pieces[0]?.id;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter, firstPieceId]);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item.type === 'heading') {
      return isCompact ? (
        <CompactMonthHeading title={item.title} />
      ) : (
        <SectionHeading title={item.title} />
      );
    }
    const rowProps = {
      piece: item.piece,
      isPersonalBest: holdsPersonalBest(item.piece, personalBests),
      isYearHidden: isGroupedByMonth,
    };
    if (isCompact) {
      return <CompactPieceRow {...rowProps} />;
    }
    return (
      <View
        className={mergeClassNames(
          'overflow-hidden border-x border-b border-border bg-card',
          item.isFirstInGroup && 'rounded-t-3xl border-t',
          item.isLastInGroup && 'rounded-b-3xl',
        )}
      >
        <PieceRow {...rowProps} />
      </View>
    );
  }

  return (
    <>
      {isCompact && <CompactColumnHeadings />}
      <FlashList
        // Row heights measured at one density do not apply to the other.
        key={density}
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
        contentContainerStyle={{
          paddingHorizontal: isCompact ? 0 : 16,
          paddingTop: isCompact || isGroupedByMonth ? 0 : 12,
          paddingBottom: insets.bottom + ADD_BUTTON_CLEARANCE,
        }}
      />
    </>
  );
}
