import { useCallback, useEffect, useState, type ReactElement } from 'react';

import { radio } from '../../bluetooth/platformRadio';
import type { NearbyDevice } from '../../bluetooth/radio';
import { connectDevice } from '../../state/connectionStore';
import { useLocale } from '../../state/useLocale';
import { Button, Spinner } from '../../ui/Button';
import { Checkbox } from '../../ui/Choice';
import { BluetoothIcon, SignalHighIcon, SignalLowIcon, SignalMediumIcon } from '../../ui/icons';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { ScanErrorNotice } from '../shared/ScanErrorNotice';
import { PickRow } from './PickRow';
import { useDeviceSearch } from './useDeviceSearch';

const SIGNALS = [
  { fromDbm: -65, name: 'strong', icon: SignalHighIcon },
  { fromDbm: -80, name: 'fair', icon: SignalMediumIcon },
  { fromDbm: -Infinity, name: 'weak', icon: SignalLowIcon },
] as const;

export function NearbyAdapters({ onConnected }: { onConnected(): void }): ReactElement {
  const { t } = useLocale();
  const [showsAll, setShowsAll] = useState(false);
  const [connectingTo, setConnectingTo] = useState<string | null>(null);
  const [error, setError] = useState<'adapter_unreachable' | 'adapter_fault' | null>(null);

  const connect = useCallback(
    ({ id, name }: NearbyDevice) => {
      setError(null);
      setConnectingTo(id);
      void connectDevice({ id, name: name ?? t('app.pairing.unnamed') }, true).then((result) => {
        if (result === 'superseded') return;
        setConnectingTo(null);
        if (result === 'connected') onConnected();
        else setError(result);
      });
    },
    [onConnected, t],
  );
  const { devices, status, start, stop } = useDeviceSearch(connect);
  useEffect(() => {
    // A phone reports every device anyway, and a browser's chooser needs a tap.
    if (!radio.usesChooser) start(false);
  }, [start]);

  const shown = devices.filter(({ looksLikeAdapter }) => looksLikeAdapter || showsAll);
  const isEmpty = status === 'ended' && shown.length === 0;
  return (
    <>
      {radio.usesChooser && status === 'idle' && (
        <Text colour="muted">{t('app.pairing.chooseHint')}</Text>
      )}
      {shown.map((device) => {
        const { id, name, rssiDbm } = device;
        const signal =
          rssiDbm === null ? undefined : SIGNALS.find(({ fromDbm }) => rssiDbm >= fromDbm);
        const strength = signal
          ? `${t(`app.pairing.signal.${signal.name}`)} · ${rssiDbm} dBm`
          : null;
        return (
          <PickRow
            key={id}
            icon={signal?.icon ?? BluetoothIcon}
            title={name ?? t('app.pairing.unnamed')}
            detail={connectingTo === id ? t('app.pairing.connecting') : strength}
            isBusy={connectingTo === id}
            onPress={() => {
              stop();
              connect(device);
            }}
          />
        );
      })}
      {error && <ScanErrorNotice error={error} />}
      {isEmpty && <Notice title={t('app.pairing.none')} body={t('app.pairing.noneHint')} />}
      {status === 'searching' ? (
        <Row style={{ minHeight: 54 }}>
          <Spinner />
          <Text colour="muted">{t('app.pairing.searching')}</Text>
        </Row>
      ) : (
        connectingTo === null && (
          <Button
            kind="primary"
            label={t(status === 'ended' ? 'app.common.retry' : 'app.pairing.choose')}
            onPress={() => start(showsAll)}
          />
        )
      )}
      <Checkbox label={t('app.pairing.showAll')} value={showsAll} onChange={setShowsAll} />
    </>
  );
}
