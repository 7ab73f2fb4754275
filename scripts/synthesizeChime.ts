/** Synthesizes assets/chime.wav: three falling bell tones, as 16-bit mono PCM. */

import { writeFileSync } from 'node:fs';

const SAMPLE_RATE = 16_000;
const DURATION_SECONDS = 2.6;
const ATTACK_SECONDS = 0.02;
const FADE_OUT_SECONDS = 0.4;
const PEAK_AMPLITUDE = 0.5 * 0x7fff;
const BYTES_PER_SAMPLE = 2;
const HEADER_SIZE = 44;

/** G5, E5 and C5. */
const NOTES = [
  { frequency: 783.99, startSeconds: 0 },
  { frequency: 659.25, startSeconds: 0.38 },
  { frequency: 523.25, startSeconds: 0.76 },
];

const PARTIALS = [
  { frequencyRatio: 1, gain: 1, decaySeconds: 0.55 },
  { frequencyRatio: 2, gain: 0.18, decaySeconds: 0.3 },
  { frequencyRatio: 4, gain: 0.04, decaySeconds: 0.12 },
];

function getNoteAmplitude(frequency: number, seconds: number): number {
  if (seconds < 0) return 0;
  const amplitude = PARTIALS.reduce((sum, { frequencyRatio, gain, decaySeconds }) => {
    const phase = 2 * Math.PI * frequency * frequencyRatio * seconds;
    return sum + gain * Math.exp(-seconds / decaySeconds) * Math.sin(phase);
  }, 0);
  return amplitude * Math.min(1, seconds / ATTACK_SECONDS);
}

function getChimeAmplitude(seconds: number): number {
  const amplitude = NOTES.reduce(
    (sum, { frequency, startSeconds }) => sum + getNoteAmplitude(frequency, seconds - startSeconds),
    0,
  );
  return amplitude * Math.min(1, (DURATION_SECONDS - seconds) / FADE_OUT_SECONDS);
}

function encodeWav(samples: number[]): Buffer {
  const dataSize = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(HEADER_SIZE + dataSize);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Size of the format chunk
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataSize, 40);
  samples.forEach((sample, index) =>
    wav.writeInt16LE(sample, HEADER_SIZE + index * BYTES_PER_SAMPLE),
  );
  return wav;
}

const amplitudes = Array.from({ length: Math.round(DURATION_SECONDS * SAMPLE_RATE) }, (_, index) =>
  getChimeAmplitude(index / SAMPLE_RATE),
);
const gain = PEAK_AMPLITUDE / Math.max(...amplitudes.map(Math.abs));
writeFileSync('assets/chime.wav', encodeWav(amplitudes.map((value) => Math.round(value * gain))));
