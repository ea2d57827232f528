import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Inputs } from '@/types/outcome';
import { isInputs } from '@/utils/form/resolve';
import { exclusively } from './lock';

export type Stored = { projects: unknown[]; savedCalcs: unknown[]; settings: Inputs };
type Key = keyof Stored;

const EMPTY: Stored = { projects: [], savedCalcs: [], settings: {} };
// Android cannot read back a value of about 2 MB.
const MAX_BYTES = 1.5 * 1024 * 1024;
// iOS deletes the old file before saving a value shorter than this.
const MIN_LENGTH = 1025;

export const UNREADABLE =
  'Saved work could not be read. Nothing was changed. Restart the app to save again.';
const FULL = 'Could not save: storage is full. Share and delete an old project to make room.';

/** A write that was not made, with a reason to show the user. */
export class StorageRefusal extends Error {}

let hasFailedRead = false;
let queue: Promise<unknown> = Promise.resolve();

function enqueue<T>(task: () => Promise<T>) {
  const result = queue.then(task);
  queue = result.catch(() => {});
  return result;
}

// After a failed read iOS reports keys as empty, and a write to any key can make that permanent.
async function getText(key: string) {
  if (hasFailedRead) throw new StorageRefusal(UNREADABLE);
  return AsyncStorage.getItem(key).catch(() => {
    hasFailedRead = true;
    throw new StorageRefusal(UNREADABLE);
  });
}

const setText = (key: string, text: string) =>
  AsyncStorage.setItem(key, text).catch((error: Error) => {
    throw error.name === 'QuotaExceededError' ? new StorageRefusal(FULL) : error;
  });

// Every write re-reads its key, which is nearly always as it was left: thousands of records.
const lastSeen = new Map<Key, { text: string; value: unknown }>();

function decode<K extends Key>(key: K, text: string | null): Stored[K] | undefined {
  if (text === null) return EMPTY[key];
  try {
    const seen = lastSeen.get(key);
    const value: unknown = seen?.text === text ? seen.value : JSON.parse(text);
    lastSeen.set(key, { text, value });
    return (key === 'settings' ? isInputs(value) : Array.isArray(value))
      ? (value as Stored[K])
      : undefined;
  } catch {
    return undefined;
  }
}

const spareKey = (key: Key, number: number) => `${key}.unreadable.${number}`;

async function spareTexts(key: Key) {
  const texts: string[] = [];
  for (;;) {
    const text = await getText(spareKey(key, texts.length + 1));
    if (text === null) return texts;
    texts.push(text);
  }
}

/** `damaged` holds every text under this key that was ever not valid, for the user to rescue. */
export const read = <K extends Key>(key: K) =>
  enqueue(async () => {
    const text = await getText(key);
    const value = decode(key, text);
    const damaged = await spareTexts(key);
    return {
      value: value ?? EMPTY[key],
      damaged: value || text === null ? damaged : [...new Set([...damaged, text])],
    };
  });

/** Encodes only what is not ASCII: encoding all of a full store costs as much as writing it. */
function byteLength(text: string) {
  const wide = text.replace(/[ -~]+/g, '');
  return text.length - wide.length + new TextEncoder().encode(wide).length;
}

function growsPastLimit(before: string, after: string) {
  const bytes = byteLength(after);
  return bytes > MAX_BYTES && bytes > byteLength(before);
}

async function update<K extends Key>(key: K, change: (stored: Stored[K]) => Stored[K]) {
  const before = await getText(key);
  const stored = decode(key, before);
  if (!stored && before !== null) {
    const spares = await spareTexts(key);
    await setText(spareKey(key, spares.length + 1), before);
  }
  const value = change(stored ?? EMPTY[key]);
  const text = JSON.stringify(value).padEnd(MIN_LENGTH);
  if (growsPastLimit(before ?? '', text)) throw new StorageRefusal(FULL);
  await setText(key, text);
  lastSeen.set(key, { text, value });
  return value;
}

/**
 * Runs writes with no other tab's between them. `update` re-reads, changes and writes one key, so
 * nothing is written over data that was not read.
 */
export const transact = <T>(task: (write: typeof update) => Promise<T>) =>
  enqueue(() => exclusively(() => task(update)));
