import { useFormat } from "@/lib/hooks/useFormat";
import type { Hexagram } from "@/types/hexagram";

/** "11 Tài 泰", or "11 泰" for those who read the characters. The number stays with the name. */
export function useHexagramName(): (hexagram: Hexagram) => string {
  const format = useFormat();
  return (hexagram) => {
    const { characters, sound } = format.hexagram(hexagram);
    return `${hexagram.number}\u00a0${sound ? `${sound} ` : ""}${characters}`;
  };
}
