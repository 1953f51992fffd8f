import { clamp, range } from 'es-toolkit';

import { createRandom } from '../createRandom';

const SAMPLE_RATE = 16_000;
const DURATION_SECONDS = 30;
const BYTES_PER_SAMPLE = 2;
const HEADER_BYTE_COUNT = 44;
const NOTES_PER_BAR = 8;
// In semitones from the tonic.
const PENTATONIC_SCALE = [0, 2, 4, 7, 9, 12, 14, 16];
const BASS_LINE = [-7, -5, -8, -3];

/** Returns a WAV file of 16-bit mono PCM whose samples are all zero. */
function allocateWav(sampleCount: number): Buffer {
  const wav = Buffer.alloc(HEADER_BYTE_COUNT + sampleCount * BYTES_PER_SAMPLE);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Size of the format chunk
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(sampleCount * BYTES_PER_SAMPLE, 40);
  return wav;
}

/** Returns the level, from -1 to 1, of a voice that repeats `frequencies` at `noteSeconds` a note. */
function getVoiceLevel(frequencies: number[], noteSeconds: number, seconds: number): number {
  const frequency = frequencies[Math.floor(seconds / noteSeconds) % frequencies.length] ?? 0;
  const elapsedSeconds = seconds % noteSeconds;
  // An envelope that starts and ends at zero prevents clicks between notes.
  const envelope = Math.min(1, elapsedSeconds * 200) * (1 - elapsedSeconds / noteSeconds);
  const phase = 2 * Math.PI * frequency * elapsedSeconds;
  return envelope * (0.8 * Math.sin(phase) + 0.2 * Math.sin(2 * phase));
}

/** Returns a 30-second WAV file. `seed` determines its key, tempo and melody. */
export function synthesizeMelody(seed: string): Buffer {
  const { getNumber, pickItem } = createRandom(`melody:${seed}`);
  const [tonicFrequency, noteSeconds] = [getNumber(260, 390), getNumber(0.2, 0.32)];
  const getFrequency = (semitones = 0) => tonicFrequency * 2 ** (semitones / 12);
  let scaleIndex = 3;
  const melody = range(BASS_LINE.length * NOTES_PER_BAR).map(() => {
    scaleIndex = clamp(scaleIndex + pickItem([-2, -1, -1, 1, 1, 2]), 0, PENTATONIC_SCALE.length - 1);
    return getFrequency(PENTATONIC_SCALE[scaleIndex]);
  });
  const bass = BASS_LINE.map(getFrequency);

  const sampleCount = SAMPLE_RATE * DURATION_SECONDS;
  const wav = allocateWav(sampleCount);
  for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++) {
    const seconds = sampleIndex / SAMPLE_RATE;
    const level =
      getVoiceLevel(melody, noteSeconds, seconds) + getVoiceLevel(bass, noteSeconds * NOTES_PER_BAR, seconds);
    const fadeOut = Math.min(1, (DURATION_SECONDS - seconds) / 2);
    wav.writeInt16LE(Math.round(level * fadeOut * 6_000), HEADER_BYTE_COUNT + sampleIndex * BYTES_PER_SAMPLE);
  }
  return wav;
}
