import AsyncStorage from '@react-native-async-storage/async-storage';

/** The format version is part of every key. A release that changes a stored shape migrates the earlier version. */
const KEY_PREFIX = 'ajour:v1:';

export async function readValue<Value>(key: string): Promise<Value | null> {
  const json = await AsyncStorage.getItem(KEY_PREFIX + key);
  return json === null ? null : (JSON.parse(json) as Value);
}

export function writeJson(key: string, json: string): Promise<void> {
  return AsyncStorage.setItem(KEY_PREFIX + key, json);
}

export async function listKeys(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(KEY_PREFIX + prefix)).map((key) => key.slice(KEY_PREFIX.length));
}

export async function readEntries(prefix: string): Promise<{ key: string; json: string }[]> {
  const keys = await listKeys(prefix);
  if (keys.length === 0) return [];
  const entries = await AsyncStorage.multiGet(keys.map((key) => KEY_PREFIX + key));
  return entries.flatMap(([key, json]) => (json === null ? [] : [{ key: key.slice(KEY_PREFIX.length), json }]));
}

export async function deleteKeys(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys.map((key) => KEY_PREFIX + key));
}
