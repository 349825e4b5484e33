/** The town list and its queries, which the web build keeps in a chunk of their own. */
export function loadCities(): Promise<typeof import("./cityQueries")> {
  return import("./cityQueries");
}
