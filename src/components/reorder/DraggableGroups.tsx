import { createContext, useCallback, useContext, useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { CARD_GAP } from "@/constants/scales";
import { keepGroupOrder } from "@/lib/stores/groupOrder.store";
import type { OrderedScreen } from "@/types/settings";
import { DragList, type Scroller } from "./DragList";
import { Tray } from "./Tray";
import { usePromptHeight } from "./usePromptHeight";

type Contents = ReadonlyMap<string, ReactNode>;

interface DraggableGroupsProps {
  screen: OrderedScreen;
  order: string[];
  contents: Contents;
  scroller: Scroller;
}

/** Content goes around the sortable list, which would show new data a frame later than the header. */
const ContentsContext = createContext<Contents>(new Map());

function Content({ id }: { id: string }): ReactElement {
  const content = useContext(ContentsContext).get(id);
  return (
    <View ref={usePromptHeight(id, content)} testID={`group-${id}`}>
      {content}
    </View>
  );
}

const renderGroup = ({ item }: { item: string }): ReactElement => (
  <>
    <Tray />
    <Content id={item} />
  </>
);

/** The paid edition's groups. Their content stands still while one of them is held. */
export function DraggableGroups({ screen, order, contents, scroller }: DraggableGroupsProps): ReactElement {
  const [holding, setHolding] = useState(false);
  const [held, setHeld] = useState<Contents | null>(null);
  if (holding !== (held !== null)) setHeld(holding ? contents : null);
  const keep = useCallback((ids: string[]) => keepGroupOrder(screen, ids), [screen]);
  return (
    <ContentsContext value={held ?? contents}>
      <DragList
        ids={order}
        renderItem={renderGroup}
        gap={CARD_GAP}
        scroller={scroller}
        onHold={setHolding}
        onReorder={keep}
      />
    </ContentsContext>
  );
}
