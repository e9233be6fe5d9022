import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { vinField } from '../../report/typedInput';
import { expectationFor } from '../../report/view/expectation';
import { useLocale } from '../../state/useLocale';
import { CarFrontIcon } from '../../ui/icons';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { identifyMake, isStartOfMake } from '../../vehicles/makes';
import type { Form } from '../shared/useVehicleForm';

/** Once the make is known: what a scan can be expected to read. */
export function ExpectationNotice({ form }: { form: Form }): ReactElement | null {
  const locale = useLocale();
  const [vinText, makeText] = useWatch({ control: form.control, name: ['vin', 'make'] });
  const vin = vinField.safeParse(vinText).data ?? null;
  const make = identifyMake(vin, makeText);
  if (!make && !vin && isStartOfMake(makeText)) return null;

  const { intro, modules, dashboard, needsTypedDashboard } = expectationFor(make, locale);
  return (
    <Notice
      icon={CarFrontIcon}
      title={modules.length > 0 ? intro : undefined}
      body={modules.join(', ') || intro}
    >
      {needsTypedDashboard && (
        <Text size="small" bold colour="accent">
          {dashboard}
        </Text>
      )}
    </Notice>
  );
}
