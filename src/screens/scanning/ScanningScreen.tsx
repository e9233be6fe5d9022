import { usePreventRemove } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState, type ReactElement } from 'react';

import { useConnectionStore } from '../../state/connectionStore';
import { leaveScan, save, startScan, useScanStore } from '../../state/scanStore';
import { useLocale } from '../../state/useLocale';
import { Button } from '../../ui/Button';
import { BluetoothSearchingIcon, CircleAlertIcon } from '../../ui/icons';
import { Stack } from '../../ui/layout';
import { EmptyState, Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { toastDone } from '../../ui/toast';
import type { ScreenProps } from '../routes';
import { ProgressPanel } from './ProgressPanel';
import { StepList } from './StepList';

export function ScanningScreen({ navigation }: ScreenProps<'Scanning'>): ReactElement {
  const { t } = useLocale();
  const { phase, steps } = useScanStore();
  const isConnected = useConnectionStore(({ connection }) => connection !== null);
  const [asksToCancel, setAsksToCancel] = useState(false);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const hasWorkToLose = phase.name === 'running' || 'unsaved' in phase;
  usePreventRemove(hasWorkToLose, () => setAsksToCancel(true));
  useEffect(() => leaveScan, []);
  useEffect(() => {
    if (phase.name === 'idle') navigation.popTo('Tabs');
    if (phase.name !== 'saved') return;
    toastDone(t('app.scan.saved'));
    navigation.replace('Report', { id: phase.reportId });
  }, [navigation, phase, t]);

  const footer = (
    <Stack gap={8}>
      {phase.name === 'failed' && isConnected && (
        <Button
          kind="primary"
          label={t('app.common.retry')}
          onPress={() => startScan(phase.details)}
        />
      )}
      {phase.name === 'save_failed' && (
        <Button
          kind="primary"
          label={t('app.common.retry')}
          onPress={() => void save(phase.unsaved)}
        />
      )}
      {phase.name === 'failed' ? (
        <Button label={t('app.common.back')} onPress={leaveScan} />
      ) : (
        <Button
          label={t('app.scan.cancel')}
          disabled={phase.name === 'saving'}
          onPress={() => setAsksToCancel(true)}
        />
      )}
    </Stack>
  );
  return (
    <Screen title={t(phase.name === 'failed' ? 'app.tabs.scan' : 'app.scan.title')} footer={footer}>
      {phase.name === 'running' && phase.isReconnecting && (
        <Notice
          isProblem
          icon={BluetoothSearchingIcon}
          title={t('app.scan.reconnecting')}
          body={t('app.scan.reconnectingBody')}
        />
      )}
      {phase.name === 'save_failed' && (
        <Notice
          isProblem
          title={t('app.scan.saveFailedTitle')}
          body={t('app.scan.saveFailedBody')}
        />
      )}
      {phase.name === 'failed' ? (
        <EmptyState
          icon={CircleAlertIcon}
          title={t(`report.error.${phase.error}.title`)}
          body={t(`report.error.${phase.error}.body`)}
        />
      ) : (
        <ProgressPanel />
      )}
      {phase.name !== 'failed' && <StepList steps={steps} isRunning={phase.name === 'running'} />}

      {phase.name === 'offer_partial' && (
        <Sheet title={t('app.scan.lostTitle')} body={t('app.scan.lostBody')}>
          <Button
            kind="primary"
            label={t('app.scan.savePartial')}
            onPress={() => void save(phase.unsaved)}
          />
          <Button kind="danger" label={t('app.common.discard')} onPress={leaveScan} />
        </Sheet>
      )}
      {asksToCancel && (phase.name === 'running' || phase.name === 'save_failed') && (
        <Sheet
          title={t('app.scan.cancelTitle')}
          body={t('app.scan.cancelBody')}
          onClose={() => setAsksToCancel(false)}
        >
          <Button kind="danger" label={t('app.scan.cancelAndDiscard')} onPress={leaveScan} />
          <Button label={t('app.scan.keepScanning')} onPress={() => setAsksToCancel(false)} />
        </Sheet>
      )}
    </Screen>
  );
}
