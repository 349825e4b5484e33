import { Fragment, type ReactElement } from "react";
import Svg from "react-native-svg";
import { useFormat } from "@/lib/hooks/useFormat";
import { useT } from "@/lib/hooks/useT";
import type { ChartPillar } from "@/types/bazi";
import { DrawnSign } from "./DrawnSign";
import { pillarHeight, SMALL_FONT, TILE_GAP, type GridLayout } from "./gridLayout";
import { Lettering } from "@/components/ui/Lettering";
import { natureOf, signOf } from "./wording";

interface PillarFigureProps {
  title: string;
  pillar: ChartPillar;
  layout: GridLayout;
  inDoubt: boolean;
}

/** Room for the longest name of a unit, in font sizes. */
const TITLE_EMS = 4;
/** Room for one hidden stem and its abbreviated god, when three share a line. */
const SHARED_STEP = 36;
/** Room for the longest sound of a stem. */
const SOUND_WIDTH = 33;

/** One pillar: the stem over the branch, each with its element, and the ten gods. */
export function PillarFigure({ title, pillar, layout, inDoubt }: PillarFigureProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const sound = format.pillarSound(pillar);
  const soundWidth = sound === "" ? 0 : SOUND_WIDTH;
  const { width, zoom, inset, titleHeight, tile, fontSize, hiddenLine } = layout;
  const height = pillarHeight(layout, pillar);
  const [stem, branch] = [signOf("stem", pillar.stem), signOf("branch", pillar.branch)];
  const textX = inset + tile + TILE_GAP + 1;
  const branchY = titleHeight + tile + TILE_GAP;
  const [upper, lower] = [tile * 0.25, tile * 0.76];
  const isMaster = pillar.god === "dayMaster";
  const bold = { size: fontSize, face: "inter-bold" } as const;

  return (
    <Svg aria-hidden width={width * zoom} height={height * zoom} viewBox={`0 0 ${width} ${height}`}>
      <Lettering x={inset} y={titleHeight / 2} colour={inDoubt ? "caution" : "inkSoft"} {...bold}>
        {title}
      </Lettering>
      {sound !== "" && (
        <Lettering x={inset + TITLE_EMS * fontSize} y={titleHeight / 2} {...bold} size={fontSize + 1}>
          {sound}
        </Lettering>
      )}

      <DrawnSign sign={stem} x={inset} y={titleHeight} size={tile} solid={isMaster} />
      <Lettering x={textX} y={titleHeight + upper} colour={stem.element} {...bold}>
        {natureOf(t, stem)}
      </Lettering>
      <Lettering x={textX} y={titleHeight + lower} size={fontSize} face={isMaster ? "inter-bold" : "inter"}>
        {t(`bazi.god.${pillar.god}`)}
      </Lettering>

      <DrawnSign sign={branch} x={inset} y={branchY} size={tile} />
      <Lettering x={textX} y={branchY + (hiddenLine ? tile / 2 : upper)} colour={branch.element} {...bold}>
        {natureOf(t, branch)}
      </Lettering>

      {pillar.hidden.map(({ stem: index, god }, rank) => {
        const { hanzi, element } = signOf("stem", index);
        const x = hiddenLine ? inset + (tile - fontSize) / 2 : textX + rank * SHARED_STEP;
        const y = hiddenLine ? branchY + tile + (rank + 0.65) * hiddenLine : branchY + lower;
        const small = { y, size: SMALL_FONT };
        return (
          <Fragment key={index}>
            <Lettering x={x} y={y} size={fontSize} face="hanzi" colour={element}>
              {hanzi}
            </Lettering>
            {hiddenLine > 0 && sound !== "" && (
              <Lettering x={textX} colour={element} {...small}>
                {format.stemSound(index)}
              </Lettering>
            )}
            <Lettering x={hiddenLine ? textX + soundWidth : x + fontSize + 1} colour="inkSoft" {...small}>
              {t(hiddenLine ? `bazi.god.${god}` : `bazi.godShort.${god}`)}
            </Lettering>
          </Fragment>
        );
      })}
    </Svg>
  );
}
