import { textToHex } from '../obd/hex';
import { writeFrames } from '../obd/writeFrames';
import { PASSING_FAULTS } from '../simulator/faults';
import { ReplayAdapter } from '../simulator/replay';
import { factsOf } from '../simulator/testing/faultTrials';
import { scanOver, scanSimulated } from '../simulator/testing/scanSimulated';
import { maskLog } from './maskLog';
import { scanLogSchema, writeScanLog } from './scanLog';

const masked = (scan) =>
  maskLog(scan.log, scan.record?.modules.flatMap(({ vin }) => vin ?? []) ?? []);
const replay = (scan, exchanges) =>
  scanOver(
    (clock) =>
      new ReplayAdapter(
        scanLogSchema.parse(JSON.parse(writeScanLog(scan.record, true, exchanges))),
        clock,
      ),
  );

test.each(['passat', 'bmw', 'egea', 'k-line', 'clone'])(
  'a log of %s replays to the same record',
  async (name) => {
    const scan = await scanSimulated(name);
    const again = await replay(scan, scan.log);
    expect(factsOf(again.record)).toEqual(factsOf(scan.record));
    expect([...again.transport.unrecorded]).toEqual([]);
  },
);

test('a log of a dropped link replays as a partial scan', async () => {
  const scan = await scanSimulated('focus', {
    faults: [{ kind: 'link_gone', atCommand: 45, where: 0.5 }],
  });
  expect((await replay(scan, scan.log)).record.cutShortBy).toBe('link_lost');
});

test.each([
  ['focus-abs', 'NM0DEM0ZZZZ000001'],
  ['bmw-altered', 'WBADEM0ZZZZ000001'],
  ['k-line', 'W0LDEM0ZZZZ000001'],
])('a masked log of %s gives the same findings under the VIN %s', async (name, vin) => {
  const scan = await scanSimulated(name);
  const again = await replay(scan, masked(scan));
  const brief = ({ assessment }) =>
    assessment.findings.map(({ type, differenceKm }) => [type, differenceKm]);
  expect([again.record.vin, brief(again)]).toEqual([vin, brief(scan)]);
});

test.each([
  ['focus', '900021'],
  ['bmw', '900081'],
  ['k-line', '900095'],
])('no fault lets a part of the serial of %s into the masked log', async (name, serial) => {
  // The shortest pieces that a frame boundary can leave, and that no stand-in shares.
  const pieces = [serial.slice(0, 2), serial.slice(-2)].map(textToHex);
  const leaks = (log) =>
    log.filter(({ reply }) =>
      pieces.some((piece) => reply.replace(/[^0-9A-F]/g, '').includes(piece)),
    );
  expect(leaks((await scanSimulated(name)).log)).not.toEqual([]);
  for (const kind of PASSING_FAULTS) {
    for (let atCommand = 10; atCommand < 45; atCommand += 1) {
      const scan = await scanSimulated(name, {
        faults: [{ kind, atCommand, where: (atCommand % 7) / 7 }],
      });
      expect(leaks(masked(scan))).toEqual([]);
    }
  }
});

test.each(['00000000000739184', 'XXXXXXXXXKE739184', '739184'])(
  'masks the partial VIN %s',
  (text) => {
    const reply = writeFrames(
      { sender: '77E', payload: `62F190${textToHex(text)}` },
      { bus: 'can11', extendedAddress: false },
    ).join('\r');
    expect(
      maskLog([{ send: '22F1901', reply: `${reply}\r\r>`, ms: 100 }], [])[0].reply,
    ).not.toMatch(/3733|3931|3834/);
  },
);

test("masks a serial that a maker's own record repeats", () => {
  const exchange = {
    send: '222203',
    reply: `77E1009622203${textToHex('900')}\r77E21${textToHex('021')}AAAAAAAA\r\r>`,
    ms: 100,
  };
  expect(maskLog([exchange], ['NM0DEM0ZZZZ900021'])[0].reply).toBe(
    '77E1009622203303030\r77E21303031AAAAAAAA\r\r>',
  );
});
