import type { Page } from "@playwright/test";

interface Heard {
  contexts: AudioContext[];
  /** When each click started, by the audio clock. */
  clickSeconds: number[];
  vibrations: number;
}

declare global {
  interface Window {
    heard: Heard;
  }
}

/** Runs on the audio thread, where a busy page cannot make it miss a click. */
const EAR = `registerProcessor("ear", class extends AudioWorkletProcessor {
  lastLoud = -Infinity;
  process([[samples = []]]) {
    samples.forEach((sample, index) => {
      if (sample < 0.1) return;
      const seconds = (currentFrame + index) / sampleRate;
      if (seconds - this.lastLoud > 0.05) this.port.postMessage(seconds);
      this.lastLoud = seconds;
    });
    return true;
  }
})`;

/** Taps everything that the page sends to its speaker and its motor. Call it before opening the app. */
export async function listen(page: Page): Promise<void> {
  await page.addInitScript((source) => {
    const heard: Heard = (window.heard = { contexts: [], clickSeconds: [], vibrations: 0 });
    navigator.vibrate = () => ++heard.vibrations > 0;

    const ears = new Map<BaseAudioContext, Promise<AudioNode>>();
    async function openEar(context: AudioContext) {
      heard.contexts.push(context);
      await context.audioWorklet.addModule(
        URL.createObjectURL(new Blob([source], { type: "text/javascript" })),
      );
      const ear = new AudioWorkletNode(context, "ear", { numberOfOutputs: 0 });
      ear.port.onmessage = ({ data }) => heard.clickSeconds.push(data);
      return ear;
    }

    const connect = AudioNode.prototype.connect as (this: AudioNode, target: AudioNode) => AudioNode;
    Object.assign(AudioNode.prototype, {
      connect(this: AudioNode, target: AudioNode) {
        const context = this.context as AudioContext;
        if (!ears.has(context)) ears.set(context, openEar(context));
        if (target === context.destination) {
          // A context that is closed at once never gets its ear.
          ears.get(context)!.then(
            (ear) => connect.call(this, ear),
            () => undefined,
          );
        }
        return connect.call(this, target);
      },
    });
  }, EAR);
}

/** The clicks of the next ten seconds of sound, in seconds from the first of them. */
export async function hearTenSeconds(page: Page): Promise<number[]> {
  // The very next click is left out: the ear may join in the middle of it.
  const first = (await page.evaluate(() => window.heard.clickSeconds.length)) + 1;
  await page.waitForFunction((from) => {
    const { clickSeconds } = window.heard;
    return clickSeconds[clickSeconds.length - 1] - clickSeconds[from] > 9.99;
  }, first);
  const seconds = await page.evaluate((from) => window.heard.clickSeconds.slice(from), first);
  return seconds.map((at) => at - seconds[0]).filter((at) => at < 9.99);
}

export function openOutputs(page: Page): Promise<number> {
  return page.evaluate(() => window.heard.contexts.filter(({ state }) => state !== "closed").length);
}
