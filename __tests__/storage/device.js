const SHORTEST_SAFE = 1025;

/**
 * A stand-in for AsyncStorage with the faults reported of iOS. `nextFault` names what happens to
 * each call: nothing, "reject", "kill" before it, or "kill-after" it.
 */
export function faultyDevice(disk, nextFault = () => undefined) {
  const cache = new Map();
  let [isBlind, isDead] = [false, false];
  function begin() {
    const fault = isDead ? 'kill' : nextFault();
    isDead = fault === 'kill' || fault === 'kill-after';
    return fault;
  }
  return {
    isDead: () => isDead,
    async getItem(key) {
      if (begin()) {
        isBlind = true;
        throw new Error('read');
      }
      // After a failed read, every key looks empty.
      return isBlind ? null : (cache.get(key) ?? disk.get(key) ?? null);
    },
    async setItem(key, text) {
      if (isDead) throw new Error('killed');
      const fault = begin();
      // A write can then make that permanent.
      if (isBlind) disk.clear();
      // A failed write is still read back, and a short value's file is deleted before it is saved.
      cache.set(key, text);
      if (text.length < SHORTEST_SAFE) disk.delete(key);
      if (!fault || fault === 'kill-after') disk.set(key, text);
      if (fault) throw new Error('write');
    },
  };
}

const valibot = jest.requireActual('valibot');

/** Starts the storage layer afresh on this device, as a restart does. */
export function boot(device) {
  jest.resetModules();
  jest.doMock('valibot', () => valibot);
  jest.doMock('@react-native-async-storage/async-storage', () => device);
  return {
    ...jest.requireActual('@/utils/storage/projects'),
    ...jest.requireActual('@/utils/storage/settings'),
  };
}
