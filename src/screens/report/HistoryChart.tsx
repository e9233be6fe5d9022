import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';

import type { HistoryPoint } from '../../report/view/history';
import { useLocale } from '../../state/useLocale';
import { Card, Row, Section } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { usePalette } from '../../ui/theme';

const HEIGHT = 110;
const INSET = 8;

export function HistoryChart({ points }: { points: HistoryPoint[] }): ReactElement {
  const { t } = useLocale();
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const dots = points.map(({ x, y, isDrop }) => ({
    x: INSET + x * (width - 2 * INSET),
    y: INSET + (1 - y) * (HEIGHT - INSET),
    isDrop,
  }));
  return (
    <Section title={t('report.section.history')}>
      <Card gap={8}>
        <View
          aria-hidden
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={{ height: HEIGHT, borderBottomWidth: 1, borderColor: palette.rule }}
        >
          <Svg width={width} height={HEIGHT}>
            {dots.map(({ x, y }, index) => (
              <Line key={index} x1={x} y1={y} x2={x} y2={HEIGHT} stroke={palette.rule} />
            ))}
            <Polyline
              points={dots.map(({ x, y }) => `${x},${y}`).join(' ')}
              fill="none"
              stroke={palette.accent}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
            {dots.map(({ x, y, isDrop }, index) => (
              <Circle
                key={index}
                cx={x}
                cy={y}
                r={6}
                fill={isDrop ? palette.significant : palette.accent}
                stroke={palette.surface}
                strokeWidth={2}
              />
            ))}
          </Svg>
        </View>
        {points.map(({ date, label, figure, isDrop }, index) => (
          <Row key={index} spread wraps gap={4} accessible>
            <Text size="small" colour="muted">{`${date} · ${label}`}</Text>
            <Text size="small" bold tabular colour={isDrop ? 'significant' : 'text'}>
              {figure}
            </Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
