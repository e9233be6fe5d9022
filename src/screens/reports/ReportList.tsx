import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { carName, type ReportSummary } from '../../report/summary';
import { useLocale } from '../../state/useLocale';
import { COLUMN_WIDTH } from '../../ui/theme';
import { DeleteReportSheet } from '../shared/DeleteReportSheet';
import { ReportRow, ROW_HEIGHT } from './ReportRow';
import type { RowWindow } from './useReportPages';

const VIEWABILITY = { itemVisiblePercentThreshold: 1, minimumViewTime: 0 };

interface Props {
  window: RowWindow;
  showFrom(index: number): void;
}

export function ReportList({ window: { filter, offset, rows }, showFrom }: Props): ReactElement {
  const locale = useLocale();
  const navigation = useNavigation();
  const windowWidth = useWindowDimensions().width;
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const width = measuredWidth || Math.min(windowWidth, COLUMN_WIDTH);
  const [doomed, setDoomed] = useState<ReportSummary | null>(null);
  const open = useCallback(
    ({ id }: ReportSummary) => navigation.navigate('Report', { id }),
    [navigation],
  );
  const list = useRef<FlashListRef<ReportSummary | null>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filter]);
  // Rows above the window keep their place, and come back when they are scrolled to.
  const places = useMemo(() => [...Array<null>(offset).fill(null), ...rows], [offset, rows]);

  return (
    <View
      style={{ flex: 1 }}
      onLayout={({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width)}
    >
      <FlashList
        ref={list}
        data={places}
        drawDistance={ROW_HEIGHT * 2}
        extraData={width}
        renderItem={({ item }) =>
          item ? (
            <ReportRow summary={item} width={width} onOpen={open} onDelete={setDoomed} />
          ) : (
            <View style={{ height: ROW_HEIGHT }} />
          )
        }
        maintainVisibleContentPosition={{ disabled: true }}
        viewabilityConfig={VIEWABILITY}
        onViewableItemsChanged={({ viewableItems: [first] }) => {
          if (typeof first?.index === 'number') showFrom(first.index);
        }}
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
    </View>
  );
}
