/** The least size that flexbox can give a rendered element. Jest has no layout, so text is one line. */
import { StyleSheet } from "react-native";

/** The rendered tree's elements, each with its flat style and its parent. */
export function elementsOf(json, parent = null) {
  if (Array.isArray(json)) return json.flatMap((child) => elementsOf(child, parent));
  if (typeof json === "string") return [];
  const style = StyleSheet.flatten(json.props.style) ?? {};
  const words = (json.children ?? []).filter((child) => typeof child === "string").join("");
  const element = { type: json.type, props: json.props, style, words, parent, children: [] };
  parent?.children.push(element);
  return [element, ...elementsOf(json.children ?? [], element)];
}

export const textOf = ({ words, children }) => words + children.map(textOf).join("");

const AXES = {
  height: { least: "minHeight", both: "Vertical", sides: ["Top", "Bottom"] },
  width: { least: "minWidth", both: "Horizontal", sides: ["Left", "Right"] },
};

export const NARROWEST_PHONE = 320;

const points = (value) => (typeof value === "number" ? value : 0);
const sum = (values) => values.reduce((total, value) => total + value, 0);
const inFlow = ({ children }) => children.filter(({ style }) => style.position !== "absolute");
const runsAlong = ({ style }, axis) => (axis === "width") === /^row/.test(style.flexDirection);

function insets(style, axis) {
  const { both, sides } = AXES[axis];
  const padding = (side) => style[`padding${side}`] ?? style[`padding${both}`] ?? style.padding;
  const border = (side) => style[`border${side}Width`] ?? style.borderWidth;
  return sum(sides.map((side) => points(padding(side)) + points(border(side))));
}

function contentSize(element, axis) {
  const { type, style } = element;
  if (type === "Text") {
    return axis === "height"
      ? points(style.lineHeight)
      : (textOf(element).length * points(style.fontSize)) / 2;
  }
  const sizes = inFlow(element).map((child) => ownSize(child, axis));
  if (!runsAlong(element, axis)) return Math.max(0, ...sizes);
  const gap = points(style[axis === "width" ? "columnGap" : "rowGap"] ?? style.gap);
  return sum(sizes) + gap * Math.max(0, sizes.length - 1);
}

function ownSize(element, axis) {
  const { style } = element;
  const size =
    typeof style[axis] === "number" ? style[axis] : insets(style, axis) + contentSize(element, axis);
  return Math.max(size, points(style[AXES[axis].least]));
}

/** The share of its parent that an element is stretched to. */
function shareOfParent({ style, parent }, axis) {
  if (typeof style[axis] === "string") return parseFloat(style[axis]) / 100 || 0;
  if (style[axis] !== undefined) return 0;
  if (style.position === "absolute")
    return AXES[axis].sides.every((side) => style[side.toLowerCase()] <= 0) ? 1 : 0;
  if (!runsAlong(parent, axis))
    return (style.alignSelf ?? parent.style.alignItems ?? "stretch") === "stretch" ? 1 : 0;
  const growth = (of) => of.flexGrow ?? of.flex ?? 0;
  return growth(style) && growth(style) / sum(inFlow(parent).map((sibling) => growth(sibling.style)));
}

export function leastSize(element, axis) {
  const { type, parent } = element;
  if (!parent || /ScrollView|RNSScreen/.test(type)) return NARROWEST_PHONE;
  const share = shareOfParent(element, axis);
  const stretched = share && share * (leastSize(parent, axis) - insets(parent.style, axis));
  return Math.max(ownSize(element, axis), stretched);
}
