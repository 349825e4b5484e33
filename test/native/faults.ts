/** What a phone would draw wrongly, although a browser hides it. */
import { FONTS } from "@/constants/scales";
import { elementsOf, leastSize, textOf } from "./sizes";

const SIDES = ["Top", "Right", "Bottom", "Left"];
const FAMILIES: string[] = Object.values(FONTS);
const TARGET = 44;

const isColour = (value) => typeof value === "string" && !/undefined|NaN|var\(/.test(value);

function* borderFaults({ style }) {
  if (style.borderWidth > 0 && SIDES.some((side) => style[`border${side}Width`] > 0))
    yield "is a divider with a box around it";
  const isDrawn = (side) => (style[`border${side}Width`] ?? style.borderWidth) > 0;
  if (SIDES.some((side) => isDrawn(side) && !isColour(style[`border${side}Color`] ?? style.borderColor)))
    yield "has a border without a colour, which is black";
}

const inherited = ({ style, parent }, key) =>
  style[key] ?? (parent.type === "Text" ? inherited(parent, key) : undefined);

function* textFaults(element, systemFont) {
  const { type, words, props } = element;
  if (props.font?.fontFamily && !systemFont && !FAMILIES.includes(props.font.fontFamily))
    yield `is drawn in ${props.font.fontFamily}, which is not bundled`;
  if (words && type !== "Text") yield "has text outside a label, which is an error";
  if (type !== "TextInput" && !(type === "Text" && words.trim())) return;
  const [family, weight, size, colour] = ["fontFamily", "fontWeight", "fontSize", "color"].map((key) =>
    inherited(element, key),
  );
  // What is typed may be in any script.
  if (family ? !FAMILIES.includes(family) : !systemFont && type === "Text")
    yield `is set in ${family ?? "the system's font"}`;
  if (FAMILIES.includes(family) && !/^(400|normal)$/.test(String(weight ?? 400)))
    yield `asks for ${family} at weight ${weight}, for which Android takes its own font`;
  if (!(size >= 11)) yield `has the text size ${size}`;
  if (!isColour(colour)) yield "has no text colour";
}

function* targetFaults(element) {
  const { type, props } = element;
  const isControl = type === "TextInput" || (props.onClick && props.accessible !== false);
  if (!isControl) return;
  for (const axis of ["width", "height"]) {
    const size = leastSize(element, axis);
    if (size < TARGET) yield `is a target whose ${axis} may be ${Math.round(size)}`;
  }
}

/** `systemFont` is for the languages that the bundled fonts do not cover. */
export function faultsOf(json, { systemFont = false } = {}) {
  const faults = elementsOf(json).flatMap((element) => {
    const { type, props } = element;
    const name = props.testID ?? props.accessibilityLabel ?? textOf(element).slice(0, 40);
    return [...borderFaults(element), ...textFaults(element, systemFont), ...targetFaults(element)].map(
      (fault) => `${type} "${name}" ${fault}`,
    );
  });
  return [...new Set(faults)];
}
