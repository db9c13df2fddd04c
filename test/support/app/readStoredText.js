import AsyncStorage from '@react-native-async-storage/async-storage';

/** Returns every AsyncStorage key and value as one string, which is empty on a fresh install. */
export async function readStoredText() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.flat().join('\n');
}
