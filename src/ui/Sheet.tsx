import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '../state/useLocale';
import { IconButton } from './Button';
import { XIcon } from './icons';
import { Row } from './layout';
import { Text } from './Text';
import { COLUMN_WIDTH, GUTTER, OnPanel, RADIUS, usePalette } from './theme';

interface Props {
  title: string;
  body?: string;
  /** Left out where the user must choose. */
  onClose?(): void;
  children: ReactNode;
}

function Content({ title, body, onClose, children }: Props): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { t } = useLocale();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.scrim, { backgroundColor: palette.scrim, paddingTop: insets.top + 40 }]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <View
        style={[
          styles.sheet,
          {
            backgroundColor: palette.ground,
            borderColor: palette.rule,
            paddingBottom: insets.bottom,
          },
        ]}
      >
        <Row style={styles.header}>
          <Text size="title" heading={2} fills maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          {onClose && <IconButton icon={XIcon} label={t('app.common.close')} onPress={onClose} />}
        </Row>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {body && <Text colour="muted">{body}</Text>}
          {children}
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

/** Every question and picker rises from the bottom, within reach of one hand. */
export function Sheet(props: Props): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={props.title}
      onRequestClose={() => props.onClose?.()}
    >
      <OnPanel value={false}>
        <Content {...props} />
      </OnPanel>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  header: {
    minHeight: 68,
    paddingLeft: GUTTER,
    paddingRight: 10,
    paddingTop: 12,
    paddingBottom: 4,
  },
  content: { paddingHorizontal: GUTTER, paddingBottom: GUTTER, gap: 12 },
});
