import type { ReactElement } from "react";
import { Label, type LabelProps } from "./Label";

/** Small, soft text: a hint, a source or the working under a result. */
export function Footnote(props: LabelProps): ReactElement {
  return <Label variant="caption" colour="inkSoft" {...props} />;
}
