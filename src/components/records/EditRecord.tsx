import { useState, type ReactElement } from "react";
import { NotFound } from "@/components/shell/NotFound";
import { ScreenFrame } from "@/components/shell/ScreenFrame";
import { Label } from "@/components/ui/Label";
import { useT } from "@/lib/hooks/useT";
import { useBirths } from "@/lib/stores/births.store";
import { BirthForm } from "./BirthForm";

/** Keeps the record as it was opened, so that the form stays while a deletion closes it. */
function OpenedRecord({ id }: { id: string }): ReactElement {
  const [record] = useState(() => useBirths.getState().value.find((stored) => stored.id === id));
  return record ? <BirthForm record={record} /> : <NotFound />;
}

export function EditRecord({ id }: { id: string }): ReactElement {
  const t = useT();
  const loaded = useBirths((state) => state.loaded);
  if (loaded) return <OpenedRecord key={id} id={id} />;
  return (
    <ScreenFrame stacked title={t("records.form.editTitle")}>
      <Label colour="inkSoft" role="status">
        {t("records.loading")}
      </Label>
    </ScreenFrame>
  );
}
