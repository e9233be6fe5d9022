import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { progressOf } from '../../scan/steps';
import { useConnectionStore } from '../../state/connectionStore';
import { useScanStore } from '../../state/scanStore';
import { useLocale } from '../../state/useLocale';
import { Tag } from '../../ui/Badge';
import { Dial } from '../../ui/Dial';
import { Panel } from '../../ui/layout';
import { Text } from '../../ui/Text';

const TICK_MS = 200;

export function ProgressPanel(): ReactElement {
  const { t } = useLocale();
  const { phase, steps, startedAt } = useScanStore();
  const [isDemo] = useState(() => Boolean(useConnectionStore.getState().connection?.demo));
  const [seconds, setSeconds] = useState(0);
  const isRunning = phase.name === 'running';
  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(
      () => setSeconds(Math.floor((Date.now() - startedAt) / 1000)),
      TICK_MS,
    );
    return () => clearInterval(timer);
  }, [isRunning, startedAt]);

  const progress = progressOf(steps);
  return (
    <Panel>
      <Dial
        size={168}
        share={progress}
        accessible
        role="progressbar"
        aria-label={t('app.scan.progress')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(progress * 100)}
      >
        <Text size="figure" bold tabular allowFontScaling={false}>
          {seconds}
        </Text>
        <Text size="caption" colour="muted" allowFontScaling={false}>
          {t('app.scan.elapsed')}
        </Text>
      </Dial>
      <View style={{ alignItems: 'center', gap: 8, marginTop: -16 }}>
        {isDemo && <Tag label={t('report.demo')} />}
        {isRunning && (
          <Text size="small" colour="muted" centred>
            {t('app.scan.keepOn')}
          </Text>
        )}
      </View>
    </Panel>
  );
}
