/** Prints a line of JSON for each probe: its name and its results. */
import "./builtIns";
import * as probes from "./probes";

const say = globalThis.print ?? console.log;

async function runAll() {
  for (const [name, probe] of Object.entries(probes)) {
    try {
      say(JSON.stringify([name, await probe()]));
    } catch (error) {
      say(JSON.stringify([name, `${error}\n${error.stack}`]));
    }
  }
}

void runAll();
