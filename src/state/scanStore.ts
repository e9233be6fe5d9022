import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import type { TypedDetails } from '../report/typedInput';
import { runScan, type ScanError, type ScanEvent, type ScanOutcome } from '../scan/runScan';
import type { ScanRecord } from '../scan/scanRecord';
import { PENDING_STEPS, type Steps } from '../scan/steps';
import { keepUnsaved, saveScan, type UnsavedScan } from '../storage/reports';
import { changeReports, database } from './appStore';
import { useConnectionStore, withAdapter, type Connection } from './connectionStore';

export type ScanPhase =
  | { name: 'idle' }
  | { name: 'running'; isReconnecting: boolean }
  | { name: 'failed'; error: ScanError; details: TypedDetails }
  | { name: 'offer_partial' | 'saving' | 'save_failed'; unsaved: UnsavedScan }
  | { name: 'saved'; reportId: string };

interface ScanState {
  phase: ScanPhase;
  steps: Steps;
  startedAt: number;
  /** Goes up with each saved scan, so that the next car starts with an empty form. */
  savedScans: number;
}

export const useScanStore = create<ScanState>(() => ({
  phase: { name: 'idle' },
  steps: PENDING_STEPS,
  startedAt: 0,
  savedScans: 0,
}));

let controller: AbortController | null = null;

const setPhase = (phase: ScanPhase): void => useScanStore.setState({ phase });

/** These writes only guard against a crash; if one fails, the scan goes on and its save will tell. */
const quietly = (write: Promise<void>): void => void write.catch(() => {});

function withDemoModel({ vehicle, typed }: TypedDetails, { demo }: Connection): TypedDetails {
  if (!demo?.model || vehicle.make || vehicle.model) return { vehicle, typed };
  const [make = null, ...model] = demo.model.split(' ');
  return { vehicle: { ...vehicle, make, model: model.join(' ') }, typed };
}

async function scanAndSave(
  connection: Connection,
  details: TypedDetails,
  signal: AbortSignal,
): Promise<void> {
  const { adapter, device, demo } = connection;
  const id = randomUUID();
  const unsavedOf = (scan: ScanRecord, log: UnsavedScan['log']): UnsavedScan => ({
    report: {
      id,
      isDemo: demo !== null,
      isRestored: false,
      device,
      ...withDemoModel(details, connection),
      scan,
      notes: '',
    },
    log,
  });
  const onEvent = (event: ScanEvent): void => {
    if (event.type === 'link')
      setPhase({ name: 'running', isReconnecting: event.state === 'reconnecting' });
    if (event.type !== 'steps') return;
    useScanStore.setState({ steps: event.steps });
    const soFar = Object.values(event.steps).includes('running') ? null : event.soFar();
    if (soFar) quietly(keepUnsaved(database(), unsavedOf(soFar, [])));
  };

  const { typed, vehicle } = details;
  const input = {
    typed,
    typedVin: vehicle.typedVin,
    typedMake: vehicle.make,
    demoFamily: demo?.demoFamily,
  };
  const outcome: ScanOutcome = await runScan(adapter, { ...input, signal, onEvent });
  if (outcome.kind !== 'finished') {
    quietly(keepUnsaved(database(), null));
    return setPhase(
      outcome.kind === 'failed'
        ? { name: 'failed', error: outcome.error, details }
        : { name: 'idle' },
    );
  }
  const unsaved = unsavedOf(outcome.record, outcome.log);
  if (outcome.record.cutShortBy !== 'link_lost') return save(unsaved);
  quietly(keepUnsaved(database(), unsaved));
  setPhase({ name: 'offer_partial', unsaved });
}

/** False if there is no adapter, or a scan is already under way. */
export function startScan(details: TypedDetails): boolean {
  const { connection, isBusy } = useConnectionStore.getState();
  const { name } = useScanStore.getState().phase;
  if (!connection || isBusy || (name !== 'idle' && name !== 'failed')) return false;
  controller = new AbortController();
  const { signal } = controller;
  useScanStore.setState({
    phase: { name: 'running', isReconnecting: false },
    steps: PENDING_STEPS,
    startedAt: Date.now(),
  });
  withAdapter((own) => scanAndSave(own, details, signal)).catch((error: unknown) => {
    // Whatever went wrong, the screen must not stay on a scan that has ended.
    console.error(error);
    setPhase({ name: 'failed', error: 'adapter_fault', details });
  });
  return true;
}

export async function save(unsaved: UnsavedScan): Promise<void> {
  if (useScanStore.getState().phase.name === 'saving') return;
  setPhase({ name: 'saving', unsaved });
  try {
    const { id } = await changeReports((db) => saveScan(db, unsaved));
    useScanStore.setState(({ savedScans }) => ({
      phase: { name: 'saved', reportId: id },
      savedScans: savedScans + 1,
    }));
  } catch {
    setPhase({ name: 'save_failed', unsaved });
  }
}

/** Cancels a running scan, discards an unsaved one, or clears the way after a finished one. */
export function leaveScan(): void {
  const { phase } = useScanStore.getState();
  if (phase.name === 'running') return controller?.abort();
  if ('unsaved' in phase) quietly(keepUnsaved(database(), null));
  setPhase({ name: 'idle' });
}
