import * as fc from "fast-check";
import { assignLanes } from "../lanes";

test("links that are apart share a lane, and links that meet in a column do not", () => {
  expect(
    assignLanes([
      [0, 1],
      [3, 2],
      [1, 2],
      [0, 3, 1],
    ]),
  ).toEqual([0, 0, 1, 2]);
});

test("no column is crossed twice in one lane", () => {
  const link = fc.uniqueArray(fc.nat(7), { minLength: 2, maxLength: 3 });
  fc.assert(
    fc.property(fc.array(link, { maxLength: 40 }), fc.nat(7), (links, column) => {
      const crossing = assignLanes(links).filter(
        (_, at) => links[at].some((end) => end <= column) && links[at].some((end) => end >= column),
      );
      expect(new Set(crossing).size).toBe(crossing.length);
    }),
  );
});
