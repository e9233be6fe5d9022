import type { Locale } from '../i18n/locale';
import { systemClock, type Clock } from '../obd/clock';
import type { Transport } from '../obd/transport';
import { scanLogSchema } from '../scan/scanLog';
import { DEMO_NAMES, findDemo, isDemoName, type Demo } from '../simulator/demoCars';
import { ReplayAdapter } from '../simulator/replay';
import { carFromScript, demoFamily, scriptSchema } from '../simulator/script';
import { SimulatedAdapter } from '../simulator/simulatedAdapter';
import { VirtualClock } from '../simulator/virtualClock';
import type { Family } from '../vehicles/profileSchema';
import { CliError } from './cliError';
import { readJson } from './files';
import type { ScanFlags } from './options';
import { TcpTransport } from './tcpTransport';

/** Where the replies come from. */
export interface Source {
  name: string;
  transport: Transport;
  /** A virtual one for whatever is not a real adapter, so that it takes no time. */
  clock: Clock;
  isDemo: boolean;
  /** A log is a file, and a file can be edited. */
  isRestored: boolean;
  make?: string | null;
  demoFamily?: Family;
}

function simulated(name: string, demo: Demo): Source {
  const clock = new VirtualClock();
  const transport = new SimulatedAdapter(demo.car, { ...demo, clock });
  return { name, transport, clock, isDemo: true, isRestored: false, demoFamily: demo.demoFamily };
}

function fromAddress(address: string, { t }: Locale): Source {
  const [, host, port] = /^\[?(.+?)\]?:(\d{1,5})$/.exec(address.trim()) ?? [];
  if (!host || Number(port) < 1 || Number(port) > 65_535)
    throw new CliError('bad_arguments', t('terminal.badAddress'));
  return {
    name: 'Wi-Fi',
    transport: new TcpTransport(host, Number(port)),
    clock: systemClock,
    isDemo: false,
    isRestored: false,
  };
}

function fromFile(file: string, locale: Locale): Source {
  const content = readJson(file, locale);
  const { data: log } = scanLogSchema.safeParse(content);
  if (log) {
    const clock = new VirtualClock();
    const headers = log.exchanges.flatMap(({ send }) => /^ATSH(?!7DF)(...)$/.exec(send)?.[1] ?? []);
    const family = log.family === 'demo' ? demoFamily([...new Set(headers)]) : undefined;
    const transport = new ReplayAdapter(log, clock);
    return {
      name: 'Log',
      transport,
      clock,
      isDemo: log.demo,
      isRestored: true,
      make: log.make,
      demoFamily: family,
    };
  }
  const { data: script } = scriptSchema.safeParse(content);
  if (!script) throw new CliError('bad_file', locale.t('terminal.notALog', { file }));
  return simulated('Script', carFromScript(script));
}

export function openSource({ tcp, demo, replay }: ScanFlags, locale: Locale): Source {
  const { t } = locale;
  if ([tcp, demo, replay].filter((flag) => flag !== undefined).length !== 1) {
    throw new CliError('bad_arguments', t('terminal.oneSource'));
  }
  if (tcp !== undefined) return fromAddress(tcp, locale);
  if (replay !== undefined) return fromFile(replay, locale);
  const name = demo?.trim().toLowerCase() ?? '';
  if (isDemoName(name)) return simulated(`Demo ${name}`, findDemo(name));
  throw new CliError(
    'bad_arguments',
    t('terminal.unknownDemo', { name, names: DEMO_NAMES.join(', ') }),
  );
}
