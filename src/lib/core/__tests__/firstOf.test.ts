import * as fc from "fast-check";
import { pagerOf } from "../firstOf";

test("pages asked for in any order are the search's first results, and it goes no further than the longest", () => {
  fc.assert(
    fc.property(fc.array(fc.integer()), fc.array(fc.nat(15)), (results, counts) => {
      let searched = 0;
      function* search() {
        while (searched < results.length) yield results[searched++];
      }
      const first = pagerOf(search());
      for (const count of counts) expect(first(count)).toEqual(results.slice(0, count));
      expect(searched).toBe(Math.min(results.length, Math.max(0, ...counts)));
    }),
    { seed: 15 },
  );
});
