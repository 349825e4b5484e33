/** The one audio format in use: 16-bit mono PCM, behind the canonical 44-byte header. */

export const SAMPLE_RATE = 22_050;
export const BYTES_PER_SAMPLE = 2;
export const HEADER_BYTES = 44;

/** A WAV file of silence, for samples to be written into. */
export function silentWav(sampleCount: number): Uint8Array<ArrayBuffer> {
  const dataBytes = sampleCount * BYTES_PER_SAMPLE;
  const wav = new Uint8Array(HEADER_BYTES + dataBytes);
  const header = new DataView(wav.buffer);
  const writeText = (offset: number, text: string): void =>
    wav.set(
      Array.from(text, (letter) => letter.charCodeAt(0)),
      offset,
    );
  writeText(0, "RIFF");
  header.setUint32(4, wav.length - 8, true);
  writeText(8, "WAVEfmt ");
  header.setUint32(16, 16, true); // Length of the format chunk
  header.setUint16(20, 1, true); // PCM
  header.setUint16(22, 1, true); // One channel
  header.setUint32(24, SAMPLE_RATE, true);
  header.setUint32(28, SAMPLE_RATE * BYTES_PER_SAMPLE, true);
  header.setUint16(32, BYTES_PER_SAMPLE, true);
  header.setUint16(34, 8 * BYTES_PER_SAMPLE, true);
  writeText(36, "data");
  header.setUint32(40, dataBytes, true);
  return wav;
}
