import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Badge as BadgeText, Tone } from '../report/summary';
import { Icon, type Glyph } from './Icon';
import { CircleAlertIcon, CircleCheckIcon, CircleMinusIcon, TriangleAlertIcon } from './icons';
import { Row } from './layout';
import { Text } from './Text';
import { RADIUS, usePalette } from './theme';

const TONE_ICON: Record<Tone, Glyph> = {
  consistent: CircleCheckIcon,
  minor: CircleAlertIcon,
  significant: TriangleAlertIcon,
  neutral: CircleMinusIcon,
};

/** A band's colour never comes without its word and icon. */
export function Badge({
  badge: { tone, label },
  large,
}: {
  badge: BadgeText;
  large?: boolean;
}): ReactElement {
  return (
    <Row gap={6} style={styles.badge}>
      <Icon glyph={TONE_ICON[tone]} colour={tone} size={large ? 20 : 16} />
      <Text bold colour={tone} size={large ? 'body' : 'small'}>
        {label}
      </Text>
    </Row>
  );
}

export function Tag({ label }: { label: string }): ReactElement {
  return (
    <View style={[styles.tag, { backgroundColor: usePalette().accentWash }]}>
      <Text size="caption" bold colour="accent">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%' },
  tag: { borderRadius: RADIUS.field, paddingHorizontal: 10, paddingVertical: 3, maxWidth: '100%' },
});
