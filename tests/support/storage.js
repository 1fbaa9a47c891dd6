import AsyncStorage from "@react-native-async-storage/async-storage";

export async function readStoredEntries() {
  return AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
}

/** Returns every key and value in AsyncStorage as one string. */
export async function readStoredText() {
  return (await readStoredEntries()).join("\n");
}
