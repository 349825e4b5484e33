import * as fc from "fast-check";
import { dropIndex, edgePull, edgeSpeed, shiftsOf, spansBetween } from "../column";

function stack(items) {
  let next = 300;
  return items.map(({ id, height }) => ({ id, height, top: (next += height + 12) - height - 12 }));
}

/** Folded and unfolded cards, and two places among them. */
const drags = fc.array(fc.integer({ min: 44, max: 700 }), { minLength: 1, maxLength: 11 }).chain((heights) =>
  fc.record({
    spans: fc.constant(stack(heights.map((height, index) => ({ id: `g${index}`, height })))),
    from: fc.nat(heights.length - 1),
    to: fc.nat(heights.length - 1),
  }),
);

test("a finger on another item's top, heading or middle takes that item's place", () => {
  fc.assert(
    fc.property(drags, ({ spans, from, to }) => {
      const { top, height } = spans[to];
      for (const y of [top, top + 22, top + height / 2]) expect(dropIndex(spans, from, y)).toBe(to);
      expect(dropIndex(spans, from, -1e6)).toBe(0);
      expect(dropIndex(spans, from, 1e6)).toBe(spans.length - 1);
    }),
  );
});

test("the shifts of a drag show the column as the drop will leave it", () => {
  fc.assert(
    fc.property(drags, ({ spans, from, to }) => {
      const dropped = [...spans];
      dropped.splice(to, 0, ...dropped.splice(from, 1));
      const shifts = shiftsOf(spans, from, to);
      const shown = spans.map((span, index) => ({ ...span, top: span.top + shifts[index] }));
      expect(shown.sort((a, b) => a.top - b.top)).toEqual(stack(dropped));
    }),
  );
});

test("a stretch holds the items that reach into it", () => {
  const spans = stack([..."abc"].map((id) => ({ id, height: 100 })));
  expect(spansBetween(spans, 399, 413)).toEqual(spans.slice(0, 2));
  expect(spansBetween(spans, 400, 412)).toEqual([]);
});

test("an edge pulls outwards, and not at once", () => {
  expect([-50, 0, 32, 350, 668, 900].map((y) => edgePull(y, 700))).toEqual([-1, -1, -0.5, 0, 0.5, 1]);
  expect(edgeSpeed(1, 200)).toBe(0);
  expect(edgeSpeed(-1, 2000)).toBeLessThan(edgeSpeed(-0.5, 2000));
  expect(edgeSpeed(-0.5, 2000)).toBeLessThan(0);
});
