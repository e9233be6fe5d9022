import { useLocale } from '../../state/useLocale';
import { shareFile } from '../../storage/files';
import type { OutgoingFile } from '../../storage/fileTypes';
import { toastDone } from '../../ui/toast';
import { useTask, type Task } from '../../ui/useTask';

/** Makes a file and hands it to the share sheet. */
export function useShare(makeFile: () => Promise<OutgoingFile>): Task<[]> {
  const { t } = useLocale();
  return useTask(async () => {
    await shareFile(await makeFile());
    toastDone(t('app.detail.exported'));
  });
}
