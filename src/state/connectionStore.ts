import { create } from 'zustand';

import { radio } from '../bluetooth/platformRadio';
import type { RadioState } from '../bluetooth/radio';
import { Adapter } from '../obd/adapter';
import { AdapterFault } from '../obd/atCommands';
import type { Transport } from '../obd/transport';
import { findDemo, type Demo, type DemoName } from '../simulator/demoCars';
import { SimulatedAdapter } from '../simulator/simulatedAdapter';
import { setPreferredDevice } from './appStore';

/** A first connection may wait for the phone's pairing prompt. */
const PAIRING_TIMEOUT_MS = 40_000;

export interface Connection {
  adapter: Adapter;
  device: { id: string; name: string };
  demo: Demo | null;
}

interface ConnectionState {
  /** Null until the platform has told. */
  radioState: RadioState | null;
  connection: Connection | null;
  isSearching: boolean;
  /** A scan or a VIN read is using the adapter, and mends a dropped link by itself. */
  isBusy: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  radioState: null,
  connection: null,
  isSearching: false,
  isBusy: false,
}));

export type ConnectResult = 'connected' | 'superseded' | 'adapter_unreachable' | 'adapter_fault';

/** The adapter that is connected, or being connected to. */
let current: Adapter | null = null;

export function watchRadio(): () => void {
  return radio.watchState((radioState) => useConnectionStore.setState({ radioState }));
}

export async function disconnect(): Promise<void> {
  const previous = current;
  current = null;
  useConnectionStore.setState({ connection: null, isSearching: false });
  await previous?.close();
}

async function connect(
  transport: Transport,
  target: Omit<Connection, 'adapter'>,
  timeoutMs?: number,
): Promise<ConnectResult> {
  const closing = disconnect();
  const adapter = new Adapter(transport);
  current = adapter;
  useConnectionStore.setState({ isSearching: true });
  await closing;
  try {
    if (current === adapter) await adapter.open(timeoutMs);
  } catch (error) {
    if (current !== adapter) return 'superseded';
    await disconnect();
    return error instanceof AdapterFault ? 'adapter_fault' : 'adapter_unreachable';
  }
  if (current !== adapter) return adapter.close().then(() => 'superseded');
  adapter.link.onLost = () => {
    if (current === adapter && !useConnectionStore.getState().isBusy) void disconnect();
  };
  useConnectionStore.setState({ connection: { ...target, adapter }, isSearching: false });
  return 'connected';
}

/** Connects, and remembers the adapter as the preferred one. */
export async function connectDevice(
  device: Connection['device'],
  isFirstTime: boolean,
): Promise<ConnectResult> {
  const transport = radio.transportFor(device.id);
  const result = await connect(
    transport,
    { device, demo: null },
    isFirstTime ? PAIRING_TIMEOUT_MS : undefined,
  );
  if (result === 'connected') {
    const known = {
      ...device,
      firmware: current?.firmware ?? null,
      lastConnectedAt: new Date().toISOString(),
    };
    // A full disk must not keep the user from scanning.
    await setPreferredDevice(known).catch(() => {});
  }
  return result;
}

export function connectDemo(name: DemoName, label: string): Promise<ConnectResult> {
  const demo = findDemo(name);
  return connect(new SimulatedAdapter(demo.car, demo), {
    device: { id: `demo:${name}`, name: label },
    demo,
  });
}

/** Gives `work` the adapter to itself. Null if there is none, or it is in use. */
export async function withAdapter<T>(
  work: (connection: Connection) => Promise<T>,
): Promise<T | null> {
  const { connection, isBusy } = useConnectionStore.getState();
  if (!connection || isBusy) return null;
  useConnectionStore.setState({ isBusy: true });
  try {
    return await work(connection);
  } finally {
    useConnectionStore.setState({ isBusy: false });
    if (current === connection.adapter && !current.link.connected) void disconnect();
  }
}
