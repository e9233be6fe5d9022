import type { ReactElement } from 'react';

import { stepLabel } from '../../report/view/stepLabel';
import { STEP_NAMES, type Steps } from '../../scan/steps';
import { useLocale } from '../../state/useLocale';
import { Spinner } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import {
  CheckIcon,
  CircleDashedIcon,
  CircleMinusIcon,
  CircleQuestionMarkIcon,
} from '../../ui/icons';
import { Fill, Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';

const ICONS = {
  pending: CircleDashedIcon,
  ok: CheckIcon,
  no_response: CircleQuestionMarkIcon,
  unsupported: CircleMinusIcon,
};

/** Once the scan has stopped, the step that it stopped in got no response. */
export function StepList({ steps, isRunning }: { steps: Steps; isRunning: boolean }): ReactElement {
  const locale = useLocale();
  return (
    <Stack role="list" gap={14}>
      {STEP_NAMES.map((name) => {
        const status = steps[name] === 'running' && !isRunning ? 'no_response' : steps[name];
        const colour = status === 'ok' || status === 'running' ? 'accent' : 'muted';
        return (
          <Row key={name} role="listitem" accessible>
            {status === 'running' ? <Spinner /> : <Icon glyph={ICONS[status]} colour={colour} />}
            <Fill>
              <Row spread wraps gap={4}>
                <Text bold={status === 'running'} colour={status === 'pending' ? 'muted' : 'text'}>
                  {stepLabel(name, locale)}
                </Text>
                <Text size="small" colour={colour}>
                  {locale.t(`report.stepStatus.${status}`)}
                </Text>
              </Row>
            </Fill>
          </Row>
        );
      })}
    </Stack>
  );
}
