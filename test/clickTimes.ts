/** Reads a 16-bit mono WAV file by its header, without the app's code. */
export function readWav(bytes: Uint8Array) {
  const file = Buffer.from(bytes);
  const dataAt = file.indexOf("data") + 8;
  const data = file.subarray(dataAt, dataAt + file.readUInt32LE(dataAt - 4));
  return { rate: file.readUInt32LE(24), samples: new Int16Array(Uint8Array.from(data).buffer) };
}

/** When each click starts, in milliseconds, with the file played `loops` times end to end. */
export function clickTimesMs(wav: Uint8Array, loops = 1): number[] {
  const { rate, samples } = readWav(wav);
  const times: number[] = [];
  let lastLoudAt = -Infinity;
  for (let loop = 0; loop < loops; loop++) {
    for (let index = 0; index < samples.length; index++) {
      if (samples[index] < 3000) continue;
      const at = loop * samples.length + index;
      if (at - lastLoudAt > rate / 20) times.push((at * 1000) / rate);
      lastLoudAt = at;
    }
  }
  return times;
}
