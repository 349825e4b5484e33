/** Faults for AsyncStorage's mock. Call `mendStorage` after each test that sets one. */
import AsyncStorage from "@react-native-async-storage/async-storage";

const [getItem, setItem, removeItem] = [
  jest.mocked(AsyncStorage.getItem),
  jest.mocked(AsyncStorage.setItem),
  jest.mocked(AsyncStorage.removeItem),
];
const sound = {
  getItem: getItem.getMockImplementation()!,
  setItem: setItem.getMockImplementation()!,
  removeItem: removeItem.getMockImplementation()!,
};

export function mendStorage() {
  getItem.mockImplementation(sound.getItem);
  setItem.mockImplementation(sound.setItem);
  removeItem.mockImplementation(sound.removeItem);
}

export async function storedTexts(): Promise<Record<string, string | null>> {
  return Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

export function storeTexts(texts: Record<string, string>) {
  return AsyncStorage.multiSet(Object.entries(texts));
}

export function failReadsOf(failingKey: string) {
  getItem.mockImplementation((key) =>
    key === failingKey ? Promise.reject(new Error("Row too big")) : sound.getItem(key),
  );
}

/** With `keptInMemory`, a failed write is still served to later reads, as on iOS. */
export function fillDisk({ keptInMemory = false } = {}) {
  setItem.mockImplementation(async (key, text) => {
    if (keptInMemory) await sound.setItem(key, text);
    throw new Error("Database or disk is full");
  });
}

/** The app dies at a write, counted from 0: it stores that share of its text, and no later one happens. */
export function dieAtWrite(fatalWrite: number, storedShare = 0) {
  let writes = 0;
  setItem.mockImplementation(async (key, text) => {
    const write = writes++;
    if (write < fatalWrite) return sound.setItem(key, text);
    if (write === fatalWrite && storedShare > 0) {
      await sound.setItem(key, text.slice(0, text.length * storedShare));
    }
    throw new Error("Killed");
  });
  removeItem.mockImplementation(async (key) => {
    if (writes++ >= fatalWrite) throw new Error("Killed");
    return sound.removeItem(key);
  });
}
