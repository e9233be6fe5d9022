import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View, VirtualizedList } from 'react-native';

import { carName, type ReportSummary } from '../../report/summary';
import { useLocale } from '../../state/useLocale';
import { COLUMN_WIDTH } from '../../ui/theme';
import { DeleteReportSheet } from '../shared/DeleteReportSheet';
import { ReportRow, ROW_HEIGHT } from './ReportRow';
import type { ReportPages } from './useReportPages';

const VIEWABILITY = { itemVisiblePercentThreshold: 1 };

/** A row outside the window has no summary until scrolling brings it back. */
interface Item {
  index: number;
  summary: ReportSummary | undefined;
}

type Window = NonNullable<ReportPages['window']>;

export function ReportList({
  window,
  showFrom,
}: {
  window: Window;
  showFrom: ReportPages['showFrom'];
}): ReactElement {
  const locale = useLocale();
  const navigation = useNavigation();
  const { width: windowWidth, height } = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const width = measuredWidth || Math.min(windowWidth, COLUMN_WIDTH);
  const [doomed, setDoomed] = useState<ReportSummary | null>(null);
  const open = useCallback(
    ({ id }: ReportSummary) => navigation.navigate('Report', { id }),
    [navigation],
  );

  // The list refuses a callback that changes, so it gets one that looks up the latest.
  const latestShowFrom = useRef(showFrom);
  useEffect(() => {
    latestShowFrom.current = showFrom;
  }, [showFrom]);
  const onViewable = useCallback(
    ({ viewableItems }: { viewableItems: readonly { index?: number | null }[] }) => {
      const index = viewableItems[0]?.index;
      if (typeof index === 'number') latestShowFrom.current(index);
    },
    [],
  );

  return (
    <>
      <VirtualizedList
        key={`${window.filter.band} ${window.filter.search}`}
        data={window}
        getItemCount={({ count }: Window) => count}
        getItem={({ rows, offset }: Window, index): Item => ({
          index,
          summary: rows[index - offset],
        })}
        keyExtractor={({ index }: Item) => `${index}`}
        renderItem={({ item: { summary } }: { item: Item }) =>
          summary ? (
            <ReportRow
              key={summary.id}
              summary={summary}
              width={width}
              onOpen={open}
              onDelete={setDoomed}
            />
          ) : (
            <View style={{ height: ROW_HEIGHT }} />
          )
        }
        initialNumToRender={Math.ceil((height * 0.7) / ROW_HEIGHT)}
        windowSize={3}
        viewabilityConfig={VIEWABILITY}
        onViewableItemsChanged={onViewable}
        onLayout={({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width)}
        keyboardShouldPersistTaps="handled"
      />
      {doomed && (
        <DeleteReportSheet
          id={doomed.id}
          car={carName(doomed, locale)}
          onClose={() => setDoomed(null)}
          onDeleted={() => setDoomed(null)}
        />
      )}
    </>
  );
}
