export type Sections = Record<string, () => object>;

/** A section is evaluated when one of its texts is first read. */
export function onDemand(sections: Sections): object {
  const getters = Object.entries(sections).map(([name, get]) => [name, { get, enumerable: true }]);
  return Object.defineProperties({}, Object.fromEntries(getters));
}
