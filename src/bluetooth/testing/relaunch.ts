import * as transport from '../../obd/transport';

/** Makes the next `require` a new launch of the app, but for `LinkError`, which must stay one class. */
export function relaunch(): void {
  jest.resetModules();
  jest.doMock('../../obd/transport', () => transport);
}
