import { ELEMENTS } from "../../../constants/tradition";
import type { Element } from "../../../types/channel";
import { cyclic } from "../arithmetic";

/** The element so many steps on in the generating order. */
const stepFrom = (element: Element, steps: number): Element =>
  cyclic(ELEMENTS, ELEMENTS.indexOf(element) + steps);

export const motherOf = (element: Element): Element => stepFrom(element, -1);
export const childOf = (element: Element): Element => stepFrom(element, 1);
export const controllerOf = (element: Element): Element => stepFrom(element, -2);
