import type { ReactElement } from 'react';

import { changeReports } from '../../state/appStore';
import { useLocale } from '../../state/useLocale';
import { deleteReport } from '../../storage/erase';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/Field';
import { Sheet } from '../../ui/Sheet';
import { toastDone } from '../../ui/toast';
import { useTask } from '../../ui/useTask';

interface Props {
  id: string;
  car: string;
  onClose(): void;
  onDeleted(): void;
}

export function DeleteReportSheet({ id, car, onClose, onDeleted }: Props): ReactElement {
  const { t } = useLocale();
  const remove = useTask(() =>
    changeReports(async (database) => {
      await deleteReport(database, id);
      toastDone(t('app.detail.deleted'));
      onDeleted();
    }),
  );
  return (
    <Sheet
      title={t('app.detail.deleteTitle')}
      body={t('app.detail.deleteBody', { car })}
      onClose={onClose}
    >
      {remove.error !== null && <ErrorText>{t('app.common.actionFailed')}</ErrorText>}
      <Button
        kind="danger"
        label={t('app.common.delete')}
        busy={remove.isBusy}
        onPress={remove.run}
      />
      <Button label={t('app.common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
