import type { ReactElement } from "react";
import { PointRow } from "@/components/points/PointRow";
import { confluenceOf } from "@/lib/core/channels/points";
import { mainPoints, type MethodPoints } from "@/lib/core/methods/glance";
import { unlockedPoints } from "@/lib/edition";
import { useT } from "@/lib/hooks/useT";
import { purposeOf } from "@/lib/i18n/purpose";
import { USE_COLOURS } from "../PointMention";
import { codeTestID } from "./group";

interface PointRowsProps extends MethodPoints {
  /** The points open vessels, and are described by those. */
  vessels?: boolean;
}

/** A row for each of a method's unlocked points. */
export function PointRows({ method, points, vessels }: PointRowsProps): ReactElement {
  const t = useT();
  const main = mainPoints(points);
  return (
    <>
      {unlockedPoints(points).map((point, index) => (
        <PointRow
          key={index}
          code={point.code}
          prominent={main.includes(point) && point.use !== "fill"}
          tag={purposeOf(t, point)}
          tagColour={USE_COLOURS[point.use]}
          detail={
            vessels
              ? t("daily.opensVessel", { vessel: t(`terms.vessel.${confluenceOf(point.code).vessel}`) })
              : undefined
          }
          codeTestID={index === 0 ? codeTestID(method, point) : undefined}
        />
      ))}
    </>
  );
}
