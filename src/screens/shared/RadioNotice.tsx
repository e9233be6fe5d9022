import { useState, type ReactElement } from 'react';

import { radio } from '../../bluetooth/platformRadio';
import { useConnectionStore } from '../../state/connectionStore';
import { useLocale } from '../../state/useLocale';
import { Button } from '../../ui/Button';
import { BluetoothOffIcon } from '../../ui/icons';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';

/** Says why Bluetooth cannot be used, and leads to the cure. */
export function RadioNotice(): ReactElement | null {
  const { t } = useLocale();
  const state = useConnectionStore((store) => store.radioState);
  const [showsHelp, setShowsHelp] = useState(false);
  if (state === null || state === 'ready' || state === 'unasked') return null;

  const { openSettings } = radio;
  let cure = null;
  if (state !== 'unsupported' && openSettings) {
    cure = (
      <Button label={t(`app.radio.${state}.action`)} onPress={() => void openSettings(state)} />
    );
  } else if (state === 'denied') {
    // A page cannot open the browser's settings, only tell the way there.
    cure = showsHelp ? (
      <>
        <Text size="small">{t('app.radio.browserHelp')}</Text>
        <Button label={t('app.common.retry')} onPress={() => void radio.requestPermission()} />
      </>
    ) : (
      <Button label={t('app.radio.denied.action')} onPress={() => setShowsHelp(true)} />
    );
  }
  return (
    <Notice
      icon={BluetoothOffIcon}
      title={t(`app.radio.${state}.title`)}
      body={t(`app.radio.${state}.body`)}
    >
      {cure}
    </Notice>
  );
}
