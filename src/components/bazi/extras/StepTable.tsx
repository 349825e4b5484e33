import type { ReactElement } from "react";
import { View } from "react-native";
import { Footnote } from "@/components/ui/Footnote";
import { GroupHeading } from "@/components/ui/GroupHeading";
import { Label } from "@/components/ui/Label";
import type { Steps } from "@/lib/core/bazi/seasonalQi";
import { epochDayAt } from "@/lib/core/calendar/zones";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import type { SideId } from "@/types/bazi";

interface StepTableProps<Force> {
  title: string;
  sides: readonly (Steps<Force> & { readonly id: SideId; readonly timeZone: string })[];
  describe: (force: Force) => ReactElement;
}

/** A year's steps: the host, which is the same every year, and each date's guest. */
export function StepTable<Force>({ title, sides, describe }: StepTableProps<Force>): ReactElement {
  const t = useT();
  const format = useFormat();
  const headings = [t("bazi.qi.host"), ...sides.map(({ id }) => t("bazi.qi.guest", { side: id }))];
  return (
    <View className="gap-1">
      <GroupHeading minor title={title} />
      <View role="table" aria-label={title} className="-mx-1.5">
        <View role="row" className="flex-row">
          {headings.map((heading) => (
            <View key={heading} role="columnheader" className="flex-1 px-1.5 pb-1">
              <Footnote>{heading}</Footnote>
            </View>
          ))}
        </View>
        {sides[0].steps.map(({ host }, step) => (
          <View key={step} role="row" className="flex-row border-t border-divider">
            <View role="rowheader" className="flex-1 p-1.5">
              {describe(host)}
            </View>
            {sides.map(({ id, timeZone, steps, current }) => (
              <View
                key={id}
                role="cell"
                className={`flex-1 p-1.5 ${step === current ? "bg-wash" : "bg-transparent"}`}
              >
                {describe(steps[step].guest)}
                <Footnote>
                  {t("bazi.qi.from", {
                    date: format.date(epochDayAt(timeZone, steps[step].startMs), "dayMonth"),
                  })}
                </Footnote>
                {step === current && (
                  <Label variant="overline" colour="brand">
                    {t("bazi.qi.current")}
                  </Label>
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}
