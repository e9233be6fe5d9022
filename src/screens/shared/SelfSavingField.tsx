import { useState, type ReactElement } from 'react';

import { useLocale } from '../../state/useLocale';
import { Button } from '../../ui/Button';
import { Field, type FieldProps } from '../../ui/Field';
import { Stack } from '../../ui/layout';

interface Props extends FieldProps {
  initial: string;
  limit: number;
  showsCount?: boolean;
  save(text: string): Promise<void>;
}

/** Saves on every keystroke, so that closing the app loses nothing. */
export function SelfSavingField({
  initial,
  limit,
  showsCount,
  save,
  ...field
}: Props): ReactElement {
  const { t, number } = useLocale();
  const [text, setText] = useState(initial);
  const [hasFailed, setHasFailed] = useState(false);
  const change = (next: string): void => {
    setText(next);
    // The cut must not leave half of an emoji.
    save(next.slice(0, limit).replace(/[\uD800-\uDBFF]$/, '')).then(
      () => setHasFailed(false),
      () => setHasFailed(true),
    );
  };
  const counts = { length: number(text.length), limit: number(limit) };
  const tooLong = text.length > limit ? t('app.common.pastLimit', counts) : null;
  return (
    <Stack gap={8}>
      <Field
        {...field}
        value={text}
        onChangeText={change}
        hint={showsCount ? t('app.detail.notesCount', counts) : undefined}
        error={hasFailed ? t('app.common.saveFailed') : tooLong}
      />
      {hasFailed && <Button label={t('app.common.retry')} onPress={() => change(text)} />}
    </Stack>
  );
}
