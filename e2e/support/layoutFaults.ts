/** Runs in the page: text that spills out of its box or off the screen, split words and codes, and controls under 44 points. */
export function layoutFaults(recordLabel) {
  const faults: string[] = [];
  const describe = (element) => element.getAttribute("aria-label") ?? element.textContent.slice(0, 40);
  const scrollsSideways = (element) =>
    element && (getComputedStyle(element).overflowX === "auto" || scrollsSideways(element.parentElement));
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter((element) =>
      element.checkVisibility({ opacityProperty: true }),
    );
  for (const text of shown('[dir="auto"]:not(input), svg text')) {
    // A long name may end in an ellipsis; our own words may not.
    if (text.textContent.includes(recordLabel) && getComputedStyle(text).textOverflow === "ellipsis")
      continue;
    const { left, right } = text.getBoundingClientRect();
    const spills =
      !(text instanceof SVGElement) && text.clientWidth > 1 && text.scrollWidth > text.clientWidth + 1;
    if (spills || ((left < 0 || right > innerWidth + 1) && !scrollsSideways(text)))
      faults.push(`clipped: ${describe(text)}`);
  }
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const node = texts.currentNode as Text;
    if (!node.parentElement!.checkVisibility() || node.data.includes(recordLabel)) continue;
    for (const { 0: word, index } of node.data.matchAll(/[\p{Script=Latin}\p{Script=Cyrillic}\d]{2,}/gu)) {
      const range = new Range();
      // After a soft hyphen, the first letter's box takes in the hyphen on the line above.
      range.setStart(node, node.data[index - 1] === "\u00ad" ? index + 1 : index);
      range.setEnd(node, index + word.length);
      const lines = [...range.getClientRects()].filter(({ width }) => width > 0);
      if (lines.some(({ top }) => top > lines[0].top + 4)) faults.push(`split: ${word}`);
    }
  }
  for (const control of shown(
    'input, [role="button"], [role="radio"], [role="checkbox"], [role="tab"], [role="slider"]',
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (height < 43.5 || width < 43.5)
      faults.push(`${Math.round(width)}×${Math.round(height)}: ${describe(control)}`);
  }
  return faults;
}
