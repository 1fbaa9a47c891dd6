import AsyncStorage from "@react-native-async-storage/async-storage";

/** Returns the AsyncStorage key for private data. Sign-out deletes every such key. */
export function getAccountStorageKey(userId, name) {
  return `account.${userId}.${name}`;
}

export async function clearAccountStorage(userId) {
  const keys = await AsyncStorage.getAllKeys();
  const prefix = getAccountStorageKey(userId, "");
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefix)));
}
