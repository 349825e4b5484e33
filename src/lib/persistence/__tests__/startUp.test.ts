import { currentUserData, STORED_STORES } from "@/lib/stores/userData";
import STORED from "@test/fixtures/stored-v1.json";
import { SAMPLE_DATA } from "@test/fixtures/userData";
import { storeTexts } from "@test/stand-ins/faultyStorage";

jest.mock("yup", () => {
  throw new Error("yup was evaluated");
});

test("storage is read without evaluating yup", async () => {
  await storeTexts(STORED);
  await Promise.all(Object.values(STORED_STORES).map((store) => store.load()));
  expect(currentUserData()).toEqual(SAMPLE_DATA);
});
