import { useDeferredValue, useState, type ReactElement } from 'react';

import { MAX_NOTES_LENGTH, type Report } from '../../report/report';
import type { ReportView } from '../../report/view/reportView';
import { database } from '../../state/appStore';
import { useLocale } from '../../state/useLocale';
import { saveNotes } from '../../storage/reports';
import { Button } from '../../ui/Button';
import { PencilIcon, TrashIcon } from '../../ui/icons';
import { Rule, Section, Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { DeleteReportSheet } from '../shared/DeleteReportSheet';
import { SelfSavingField } from '../shared/SelfSavingField';
import { FactList } from './FactList';
import { FindingCard } from './FindingCard';
import { HistoryChart } from './HistoryChart';
import { MileageBars } from './MileageBars';
import { Questions } from './Questions';
import { RawReplies } from './RawReplies';
import { TroubleCodes } from './TroubleCodes';
import { VerdictPanel } from './VerdictPanel';

/** Why the result is thin, which a reader must see before anything else. */
const CAUSES: ReportView['notices'][number]['kind'][] = ['cut_short', 'clone', 'why_insufficient'];

interface Props {
  report: Report;
  view: ReportView;
  onEdit(): void;
  onDeleted(): void;
}

function Details({ report, view, onEdit, onDeleted }: Props): ReactElement {
  const { t } = useLocale();
  const { id, assessment } = report;
  const [asksToDelete, setAsksToDelete] = useState(false);
  // The top of the report already says the others, in a notice or a question.
  const notices = view.notices.filter(
    ({ kind }) =>
      !CAUSES.includes(kind) &&
      kind !== 'type_dashboard' &&
      !(kind === 'typed_differs' && assessment.question),
  );
  return (
    <>
      {view.findings.length > 0 && (
        <Section title={t('report.section.findings')}>
          {view.findings.map((finding, index) => (
            <FindingCard key={index} finding={finding} />
          ))}
        </Section>
      )}
      {view.history.length > 0 && <HistoryChart points={view.history} />}
      {notices.length > 0 && (
        <Section title={t('report.section.notices')}>
          {notices.map(({ kind, text }) => (
            <Notice key={kind} body={text} />
          ))}
        </Section>
      )}
      <TroubleCodes list={view.codes} />
      <Section title={t('report.section.vehicle')}>
        <FactList
          facts={[...view.vehicleFacts, { label: t('report.fact.number'), value: view.number }]}
        />
        <Button icon={PencilIcon} label={t('app.detail.edit')} onPress={onEdit} />
      </Section>
      <Section title={t('report.section.notes')}>
        <SelfSavingField
          label={t('app.detail.notesLabel')}
          hidesLabel
          multiline
          autoCorrect
          showsCount
          initial={view.notes}
          limit={MAX_NOTES_LENGTH}
          save={(notes) => saveNotes(database(), id, notes)}
        />
      </Section>
      <RawReplies id={id} appendix={view.appendix} />
      <Button
        kind="danger"
        icon={TrashIcon}
        label={t('app.detail.delete')}
        onPress={() => setAsksToDelete(true)}
      />
      <Rule />
      <Text size="caption" colour="muted">
        {t('report.disclaimer')}
      </Text>
      {asksToDelete && (
        <DeleteReportSheet
          id={id}
          car={view.carName}
          onClose={() => setAsksToDelete(false)}
          onDeleted={onDeleted}
        />
      )}
    </>
  );
}

export function ReportBody(props: Props): ReactElement {
  const { report, view, onEdit } = props;
  // The details lie below the fold, so the first paint need not wait for them.
  const showsDetails = useDeferredValue(true, false);
  return (
    <>
      <Stack>
        <VerdictPanel view={view} />
        {view.notices
          .filter(({ kind }) => CAUSES.includes(kind))
          .map(({ kind, text }) => (
            <Notice key={kind} body={text} />
          ))}
        <Questions report={report} view={view} onEdit={onEdit} />
      </Stack>
      <MileageBars table={view.mileage} tone={view.badge.tone} />
      {showsDetails && <Details {...props} />}
    </>
  );
}
