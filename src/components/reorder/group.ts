import type { ReactNode } from "react";

export interface GroupTitle {
  readonly id: string;
  /** Names the group wherever its content is not drawn: far out of view, under the finger, in Arrange. */
  readonly title: string;
}

export interface Group extends GroupTitle {
  /** Mounted only while the group is in view or near it. */
  readonly content: ReactNode;
  /** The title stands above the content. Otherwise the content's first row is its heading. */
  readonly titled?: boolean;
  /** Roughly how tall the group is, until it has been drawn. */
  readonly estimatedHeight?: number;
}
