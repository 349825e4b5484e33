import type { ReactElement, ReactNode } from "react";
import { Card } from "./Card";
import type { Icon } from "./Glyph";
import { IconTile } from "./IconTile";
import { Label } from "./Label";

interface BlankSlateProps {
  icon: Icon;
  title: string;
  text?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function BlankSlate({ icon, title, text, children }: BlankSlateProps): ReactElement {
  return (
    <Card flush className="items-center gap-3 px-5 py-7">
      <IconTile icon={icon} large />
      <Label variant="title" level={2} className="text-center">
        {title}
      </Label>
      {text !== undefined && (
        <Label colour="inkSoft" className="text-center">
          {text}
        </Label>
      )}
      {children}
    </Card>
  );
}
