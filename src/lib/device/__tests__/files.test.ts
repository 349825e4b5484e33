/** Against expo-file-system's own in-memory mock; the share sheet and the picker are stand-ins. */
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { offerFile, pickFile, removeCachedBackups, saveToFolder } from "../files";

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

test("the share sheet gets the text", async () => {
  let shared = "";
  jest.mocked(shareAsync).mockImplementationOnce(async (uri) => {
    shared = await new File(uri).text();
  });
  await offer();
  expect(shared).toBe("王小明");
});

test.each(["ios", "android"])(
  "on %s the receiving app has ten minutes from the latest export",
  async (system) => {
    jest.replaceProperty(Platform, "OS", system);
    await offer();
    jest.advanceTimersByTime(9 * 60_000);
    await offer();
    jest.advanceTimersByTime(9 * 60_000);
    expect(exported().exists).toBe(true);
    jest.advanceTimersByTime(60_000);
    expect(exported().exists).toBe(false);
  },
);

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

describe("saving to a folder", () => {
  const folder = new Directory(Paths.document, "Chosen");
  const save = (name) => saveToFolder(name, "application/json", "王小明");
  const picker = () => jest.spyOn(Directory, "pickDirectoryAsync");
  beforeEach(() => folder.create({ intermediates: true, idempotent: true }));

  test("writes the file there", async () => {
    picker().mockResolvedValue(folder);
    expect(await save("a.json")).toBe(true);
    expect(await new File(folder, "a.json").text()).toBe("王小明");
  });

  test("tells cancelling from failing", async () => {
    picker()
      .mockRejectedValueOnce({ code: "ERR_PICKER_CANCELLED" })
      .mockRejectedValueOnce(new Error("Denied"));
    expect(await save("b.json")).toBe(false);
    await expect(save("b.json")).rejects.toThrow("Denied");
  });

  test("leaves no empty file after a failed write", async () => {
    picker().mockResolvedValue(folder);
    jest.spyOn(File.prototype, "write").mockImplementation(() => {
      throw new Error("Full");
    });
    await expect(save("c.json")).rejects.toThrow("Full");
    expect(new File(folder, "c.json").exists).toBe(false);
  });
});
