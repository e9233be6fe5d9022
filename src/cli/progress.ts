import type { Locale } from '../i18n/locale';
import { expectationFor } from '../report/view/expectation';
import { stepLabel } from '../report/view/stepLabel';
import type { ScanEvent } from '../scan/runScan';
import { STEP_NAMES, type StepName } from '../scan/steps';

/** Prints each step to standard error as it ends. */
export function progressPrinter(
  locale: Locale,
  hasTypedDashboard: boolean,
): (event: ScanEvent) => void {
  const { t } = locale;
  const printed = new Set<StepName>();
  return (event) => {
    if (event.type === 'link') return console.error(t(`terminal.${event.state}`));
    if (event.type === 'make') {
      const { intro, modules, dashboard, needsTypedDashboard } = expectationFor(event.make, locale);
      console.error([intro, modules.join(', ')].filter(Boolean).join(': '));
      if (needsTypedDashboard && !hasTypedDashboard)
        console.error(`${dashboard} ${t('terminal.addDashboard')}`);
      return;
    }
    for (const step of STEP_NAMES) {
      const status = event.steps[step];
      if (status === 'pending' || status === 'running' || printed.has(step)) continue;
      printed.add(step);
      console.error(`${stepLabel(step, locale).padEnd(18)}${t(`report.stepStatus.${status}`)}`);
    }
  };
}
