import { useEffect, useState, type ReactElement } from 'react';

import { radio } from '../../bluetooth/platformRadio';
import { DEMO_NAMES, findDemo } from '../../simulator/demoCars';
import { connectDemo, useConnectionStore } from '../../state/connectionStore';
import { useLocale } from '../../state/useLocale';
import { Button } from '../../ui/Button';
import { CarFrontIcon, FlaskConicalIcon } from '../../ui/icons';
import { Rule } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { RadioNotice } from '../shared/RadioNotice';
import { NearbyAdapters } from './NearbyAdapters';
import { PickRow } from './PickRow';

function DemoCars({ onConnected }: { onConnected(): void }): ReactElement[] {
  const { t } = useLocale();
  const [demos] = useState(() => DEMO_NAMES.map((name) => ({ name, model: findDemo(name).model })));
  return demos.map(({ name, model }) => {
    const title = model ?? t('app.pairing.testCar');
    const pick = (): void => {
      void connectDemo(name, title);
      onConnected();
    };
    return (
      <PickRow
        key={name}
        icon={model ? CarFrontIcon : FlaskConicalIcon}
        title={title}
        detail={t(`demo.${name}`)}
        onPress={pick}
      />
    );
  });
}

export function PairingSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useLocale();
  const radioState = useConnectionStore((state) => state.radioState);
  const [showsDemos, setShowsDemos] = useState(false);
  useEffect(() => {
    if (radioState === 'unasked') void radio.requestPermission();
  }, [radioState]);

  return (
    <Sheet
      title={t(showsDemos ? 'app.pairing.tryDemo' : 'app.pairing.title')}
      body={showsDemos ? t('app.pairing.demoHint') : undefined}
      onClose={onClose}
    >
      {showsDemos ? (
        <DemoCars onConnected={onClose} />
      ) : (
        <>
          {radioState === 'ready' ? <NearbyAdapters onConnected={onClose} /> : <RadioNotice />}
          <Rule />
          <Button
            icon={FlaskConicalIcon}
            label={t('app.pairing.tryDemo')}
            onPress={() => setShowsDemos(true)}
          />
        </>
      )}
    </Sheet>
  );
}
