import * as fc from "fast-check";
import { moveTo, reconcileOrder } from "../order";

const id = fc.constantFrom(..."abcdefghijkl", "__proto__", "");
const defaults = fc.uniqueArray(id);
const stored = fc.array(id, { maxLength: 20 });

test("unknown and repeated ids go, and a new one takes its default place", () => {
  expect(reconcileOrder(["a", "b", "c", "d"], ["d", "x", "a", "d", "b"])).toEqual(["d", "a", "c", "b"]);
  expect(reconcileOrder(["a", "b", "c"], [])).toEqual(["a", "b", "c"]);
});

test("whatever is stored, every group stands once, in the user's order or at its default index", () => {
  fc.assert(
    fc.property(defaults, stored, (defaultIds, storedIds) => {
      const order = reconcileOrder(defaultIds, storedIds);
      expect([...order].sort()).toEqual([...defaultIds].sort());

      const firstMentions = order.map((name) => storedIds.indexOf(name)).filter((index) => index >= 0);
      expect(firstMentions).toEqual([...firstMentions].sort((a, b) => a - b));

      for (const name of defaultIds.filter((known) => !storedIds.includes(known))) {
        expect(order.indexOf(name)).toBe(defaultIds.indexOf(name));
      }
      expect(reconcileOrder(defaultIds, order)).toEqual(order);
    }),
    { numRuns: 500 },
  );
});

test("a move shifts one id, stops at either end and leaves the others in order", () => {
  const orders = fc.uniqueArray(id, { minLength: 1 });
  fc.assert(
    fc.property(orders, fc.nat(), fc.integer({ min: -3, max: 16 }), (order, pick, index) => {
      const moved = order[pick % order.length];
      const result = moveTo(order, moved, index);
      expect(result.indexOf(moved)).toBe(Math.min(Math.max(index, 0), order.length - 1));
      expect(result.filter((name) => name !== moved)).toEqual(order.filter((name) => name !== moved));
    }),
  );
});
