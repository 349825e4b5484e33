import { expect, openApp, test } from "./support/app";
import { choose, save } from "./support/files";
import { shown, shownOrder, tapInTurn } from "./support/finger";
import { RECORD } from "./support/screens";
import { inspect, setTextSize, SETUPS } from "./support/setups";

for (const setup of SETUPS) {
  const { viewport, settings, textPercent } = setup;
  test.describe(setup.name, () => {
    test.use({ viewport });
    test("a clinic week, from the free edition to a restored backup", async ({ page }) => {
      test.slow();
      const tap = (...ids) => tapInTurn(page, ...ids);
      const look = (stage) => inspect(page, setup, `week ${stage}`);
      await setTextSize(page, textPercent);

      await test.step("a patient is entered by a lunar birthday, and handed over", async () => {
        await openApp(page, { settings });
        await tap("tab-more", "more-records", "add-record", "date-lunar");
        const typed = { "record-label": RECORD[1], "date-year": "1987", "date-month": "6", "date-day": "1" };
        for (const [id, text] of Object.entries(typed)) await shown(page, id).fill(text);
        await tap("date-leap", "sex-female");
        await look("lunar birthday");
        await tap("save-record");
        await expect(page.getByTestId("record-row")).toHaveCount(1);
        await expect(page.getByTestId("save-record")).toHaveCount(0);
        await tap("back", "more-handover");
        const handover = await save(page, "export-handover", "acupuncture-handover-2027-03-10.json");
        expect(JSON.parse(handover).birthRecords[0]).toMatchObject({ date: "1987-07-26", sex: "female" });
        await openApp(page, { edition: "paid", path: "/more" });
        await tap("more-backup");
        await choose(page, handover);
        await expect(page.getByTestId("merge-new")).toHaveText("1");
        await look("handover");
        await tap("add-records", "back");
      });

      await test.step("a school is chosen, and its point is looked up", async () => {
        await tap("more-school", "school-naZiTonify-ownHour", "back", "tab-daily");
        await expect(page.getByTestId("glance-naZi")).toContainText(/(SP|Mi|RP)2/);
        await look("Daily");
        await tap("glance-naZi", "open-naZi");
        await expect(page).toHaveURL(/point\/SP5/);
        await expect(page.getByTestId("point-open-naZi")).toBeVisible();
        await look("point");
        await tap("back");
      });

      await test.step("a course is booked and sent", async () => {
        await tap(
          "open-finder",
          "target-LU7",
          "finder-filters",
          "visit-45",
          "clinic-hours",
          "method-feiTeng",
        );
        await tap("view-course", "send-course");
        await look("course");
        const calendar = await save(page, "send-file", "acupuncture-2027-03-10.ics");
        expect(calendar.match(/BEGIN:VEVENT/g)).toHaveLength(6);
        // Fei Teng opens LU7 in Ji hours, the first at 13:00 in Berlin.
        expect(calendar).toContain("DTSTART:20270310T120000Z");
        await page.goBack();
        await tap("course-visit", "show-visit");
        await expect(page.getByTestId("booked-feiTeng")).toBeInViewport({ ratio: 1 });
        await look("booked point");
      });

      await test.step("the patient is charted against the visit", async () => {
        await tap("tab-bazi", "fill-A-record", "record-row", "fill-B-daily", "against-A");
        await expect(page.getByTestId("slot-A")).toContainText("1987");
        await expect(page.getByTestId("pillar-B-hour")).toContainText(/己.*未/);
        await look("charts");
      });

      await test.step("groups are hidden and moved, and all of it comes back from a backup", async () => {
        await tap("tab-daily", "arrange-daily", "hide-sameClan");
        await page.getByTestId("row-naZi").getByRole("button").last().tap();
        await look("arrange");
        await tap("back", "tab-more", "more-backup");
        const backup = await save(page, "export-backup", "acupuncture-backup-2027-03-10.json");
        await page.evaluate(() => localStorage.clear());
        await page.reload();
        await choose(page, backup);
        await tap("confirm");
        await expect(page.getByTestId("import-backup")).toBeVisible();
        await tap("back", "tab-daily");
        await expect(page.getByTestId("glance-naZi")).toContainText(/(SP|Mi|RP)2/);
        expect((await shownOrder(page, "glance-")).slice(0, 3)).toEqual(["ebbFlow", "naZi", "husbandWife"]);
        await tap("tab-more", "more-records");
        await expect(page.getByTestId("record-row")).toHaveCount(1);
      });
    });
  });
}
