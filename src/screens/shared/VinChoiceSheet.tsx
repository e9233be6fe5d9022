import type { ReactElement } from 'react';

import { useLocale } from '../../state/useLocale';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/Field';
import { Sheet } from '../../ui/Sheet';

export interface TwoVins {
  read: string;
  typed: string;
}

interface Props {
  vins: TwoVins;
  hasFailed?: boolean;
  onChoose(choice: keyof TwoVins): void;
  onClose(): void;
}

export function VinChoiceSheet({ vins, hasFailed, onChoose, onClose }: Props): ReactElement {
  const { t } = useLocale();
  return (
    <Sheet title={t('app.vinChoice.title')} body={t('app.vinChoice.body')} onClose={onClose}>
      {hasFailed && <ErrorText>{t('app.common.saveFailed')}</ErrorText>}
      {(['read', 'typed'] as const).map((choice) => (
        <Button
          key={choice}
          label={t(`app.vinChoice.${choice}`, { vin: vins[choice] })}
          onPress={() => onChoose(choice)}
        />
      ))}
    </Sheet>
  );
}
