import type { ReactElement } from 'react';

import { startApp } from '../../state/appStore';
import { useLocale } from '../../state/useLocale';
import { Button } from '../../ui/Button';
import { CircleAlertIcon } from '../../ui/icons';
import { EmptyState } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { restart } from './page';

export function StartupProblem({
  problem,
}: {
  problem: 'other_tab' | 'newer' | 'failed';
}): ReactElement {
  const { t } = useLocale();
  return (
    <Screen title={t('app.name')}>
      <EmptyState
        icon={CircleAlertIcon}
        title={t(`app.startup.${problem}.title`)}
        body={t(`app.startup.${problem}.body`)}
      >
        {problem === 'failed' && (
          <Button kind="primary" label={t('app.common.retry')} onPress={() => restart(startApp)} />
        )}
      </EmptyState>
    </Screen>
  );
}
