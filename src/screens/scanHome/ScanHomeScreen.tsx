import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement } from 'react';

import type { TypedDetails } from '../../report/typedInput';
import { useAppStore } from '../../state/appStore';
import { useConnectionStore, watchRadio } from '../../state/connectionStore';
import { startScan, useScanStore } from '../../state/scanStore';
import { useLocale } from '../../state/useLocale';
import { Button, LinkRow } from '../../ui/Button';
import { CarFrontIcon, GaugeIcon } from '../../ui/icons';
import { Section, Stack } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { PairingSheet } from '../pairing/PairingSheet';
import { RadioNotice } from '../shared/RadioNotice';
import { useVehicleForm } from '../shared/useVehicleForm';
import { VehicleForm } from '../shared/VehicleForm';
import { ConnectionPanel } from './ConnectionPanel';
import { ExpectationNotice } from './ExpectationNotice';
import { ReadVin, type VinDecision } from './ReadVin';
import { useAutoConnect } from './useAutoConnect';

/** The report keeps both VINs, as long as the field still holds the chosen one. */
function withDecision(
  { vehicle, typed }: TypedDetails,
  decision: VinDecision | null,
): TypedDetails {
  if (!decision || vehicle.typedVin !== decision[decision.choice]) return { vehicle, typed };
  return { vehicle: { ...vehicle, typedVin: decision.typed, vinChoice: decision.choice }, typed };
}

function ScanHome(): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  const form = useVehicleForm();
  const [isPairing, setIsPairing] = useState(false);
  const [vinDecision, setVinDecision] = useState<VinDecision | null>(null);
  const canStart = useConnectionStore(({ connection, isBusy }) => connection !== null && !isBusy);
  const hasDemo = useConnectionStore(({ connection }) => Boolean(connection?.demo));
  const closePairing = useCallback(() => setIsPairing(false), []);
  useAutoConnect(isPairing);

  const start = form.handleSubmit((details) => {
    if (startScan(withDecision(details, vinDecision))) navigation.navigate('Scanning');
  });
  return (
    <Screen
      isTab
      title={t('app.tabs.scan')}
      footer={
        <Button
          kind="primary"
          icon={GaugeIcon}
          label={t('app.scan.start')}
          disabled={!canStart}
          onPress={() => void start()}
        />
      }
    >
      <Stack>
        <ConnectionPanel onPair={() => setIsPairing(true)} />
        {!hasDemo && <RadioNotice />}
      </Stack>
      <Section title={t('report.section.vehicle')}>
        <Text size="small" colour="muted" style={{ marginTop: -10 }}>
          {t('app.form.optional')}
        </Text>
        <VehicleForm
          form={form}
          vinAction={<ReadVin form={form} onDecide={setVinDecision} />}
          expectation={<ExpectationNotice form={form} />}
        />
        <LinkRow
          icon={CarFrontIcon}
          label={t('coverage.title')}
          onPress={() => navigation.navigate('SupportedCars')}
        />
      </Section>
      {isPairing && <PairingSheet onClose={closePairing} />}
    </Screen>
  );
}

/** Starts afresh after each saved scan and after a wipe, so that no car inherits another's plate. */
export function ScanHomeScreen(): ReactElement {
  const savedScans = useScanStore((state) => state.savedScans);
  const wipes = useAppStore((state) => state.wipes);
  useEffect(watchRadio, []);
  return <ScanHome key={`${savedScans} ${wipes}`} />;
}
