/** Against expo-file-system's own in-memory mock; the share sheet and the picker are stand-ins. */
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { offerFile, pickFile, removeCachedBackups } from "../files";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const offer = () => offerFile("backup.json", "application/json", "王小明");
const exported = () => new File(Paths.cache, "Backup", "backup.json");

function pickerCopies(text: string) {
  const copy = new File(Paths.cache, "DocumentPicker", "copy.json");
  copy.create({ intermediates: true });
  copy.write(text);
  const assets = [{ uri: copy.uri, name: "backup.json", lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  return copy;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test("on iOS an export lasts only while the share sheet is open", async () => {
  let shared = "";
  jest.mocked(shareAsync).mockImplementationOnce(async (uri) => {
    shared = await new File(uri).text();
  });
  await offer();
  expect(shared).toBe("王小明");
  expect(exported().exists).toBe(false);
});

test("on Android the receiving app has ten minutes from the latest export", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  await offer();
  jest.advanceTimersByTime(9 * 60_000);
  await offer();
  jest.advanceTimersByTime(9 * 60_000);
  expect(exported().exists).toBe(true);
  jest.advanceTimersByTime(60_000);
  expect(exported().exists).toBe(false);
});

test("a failed share is reported and leaves no copy", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error("No activity"));
  await expect(offer()).rejects.toThrow("No activity");
  expect(exported().exists).toBe(false);
});

test("the picker's copy is gone once it is read or refused", async () => {
  const copy = pickerCopies("abc");
  expect([...((await pickFile(3)) as Uint8Array)]).toEqual([97, 98, 99]);
  expect(copy.exists).toBe(false);
  pickerCopies("abcd");
  expect(await pickFile(3)).toBe("tooLarge");
  expect(copy.exists).toBe(false);
});

test("cancelling the picker gives nothing", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile(3)).toBeNull();
});

test("a start removes what a closed app left behind", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  await offer();
  const copy = pickerCopies("abc");
  removeCachedBackups();
  expect([exported().exists, copy.exists]).toEqual([false, false]);
});
