import { useRouteNode } from "expo-router/build/Route";
import { createElement, useEffect, useState, type ComponentType, type ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { usePalette } from "@/lib/hooks/usePalette";
import { useT } from "@/lib/hooks/useT";
import { loadLaterCode, useLaterCode } from "./laterCode.store";

/** Seen only when a tap comes sooner than the download. */
function Loading(): ReactElement {
  const t = useT();
  const { brand } = usePalette();
  const [failure, setFailure] = useState<Error>();
  useEffect(() => void loadLaterCode().catch(setFailure), []);
  if (failure) throw failure;
  return <ActivityIndicator className="flex-1" size="large" color={brand} aria-label={t("common.loading")} />;
}

/** In a web build, metro.config.js puts this in the place of every route but Daily. */
export default function LaterRoute(): ReactElement {
  const code = useLaterCode();
  const file = useRouteNode()!.contextKey.replace("./", "./app/");
  return code ? createElement(code.routes<{ default: ComponentType }>(file).default) : <Loading />;
}
