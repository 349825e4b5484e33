/** What a phone has and Hermes 0.12 lacks. Add nothing that React Native's own Hermes lacks too. */
import { TextDecoder } from "expo/src/winter/TextDecoder";

function provide(owner, name, value) {
  if (!(name in owner)) Object.defineProperty(owner, name, { value, writable: true, configurable: true });
}

function at(index) {
  return this[index < 0 ? this.length + index : index];
}

provide(globalThis, "TextDecoder", TextDecoder);
provide(Array.prototype, "at", at);
provide(String.prototype, "at", at);
provide(Array.prototype, "findLastIndex", function (test) {
  return this.map((item, index) => Boolean(test(item, index, this))).lastIndexOf(true);
});
provide(Array.prototype, "findLast", function (test) {
  return this[this.findLastIndex(test)];
});
