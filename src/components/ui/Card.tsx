import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { SHADOWS, type ColourName } from "@/constants/palette";

interface CardProps extends ViewProps {
  /** A colour strip down the leading edge. */
  rail?: ColourName;
  /** Leaves out padding and gaps, for rows that run edge to edge. */
  flush?: boolean;
}

const styles = StyleSheet.create({ card: { boxShadow: SHADOWS.card } });

export function Card({ rail, flush, className = "", children, ...props }: CardProps): ReactElement {
  return (
    <View
      className={`overflow-hidden rounded-card border border-divider bg-panel ${flush ? "" : "gap-2.5 p-3.5"} ${className}`}
      style={styles.card}
      {...props}
    >
      {children}
      {rail && <View className={`absolute bottom-0 left-0 top-0 w-[3px] bg-${rail}`} />}
    </View>
  );
}
