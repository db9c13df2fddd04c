import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

const ROOT_PREFIX = 'hidamari:';
const JsonSchema = v.pipe(v.string(), v.parseJson());

async function listKeys(prefix) {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

// One at a time: on Android, one entry that is too large to read fails a whole multiGet.
async function loadEntries(keys) {
  const results = await Promise.allSettled(keys.map((key) => AsyncStorage.getItem(key)));
  return new Map(keys.map((key, index) => [key, results[index].value]));
}

/** Removes the entry `name` from every scope. */
export async function removeFromAllScopes(name) {
  const keys = (await listKeys(ROOT_PREFIX)).filter((key) => key.endsWith(`:${name}`));
  await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
}

/**
 * Loads every AsyncStorage entry of `scope` into memory, so that reads are synchronous.
 * `read` returns undefined for an entry that is missing, unreadable or does not match `schema`.
 */
export async function openStorage(scope) {
  const prefix = `${ROOT_PREFIX}${scope}:`;
  const jsonByKey = await loadEntries(await listKeys(prefix));
  let isDestroyed = false;

  function readEntry(name, schema) {
    const result = v.safeParse(v.pipe(JsonSchema, schema), jsonByKey.get(prefix + name));
    return result.success ? result.output : undefined;
  }

  async function writeEntry(name, value) {
    // A throttled or in-flight write can arrive after sign-out and must not recreate the entry.
    if (isDestroyed) return;
    const json = JSON.stringify(value);
    jsonByKey.set(prefix + name, json);
    await AsyncStorage.setItem(prefix + name, json);
  }

  async function removeEntry(name) {
    jsonByKey.delete(prefix + name);
    await AsyncStorage.removeItem(prefix + name);
  }

  async function destroyStorage() {
    isDestroyed = true;
    const keys = [...jsonByKey.keys()];
    jsonByKey.clear();
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  }

  return { read: readEntry, write: writeEntry, remove: removeEntry, destroy: destroyStorage };
}
