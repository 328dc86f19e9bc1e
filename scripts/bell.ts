import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { WaveFile } from 'wavefile';

// Writes the timer's sounds for both phones: npm run generate:bell

const SAMPLE_RATE = 11_025;
const BELL_SECONDS = 4;
const STRIKE_SECONDS = 0.012;
const PEAK = 0.6 * 2 ** 15;

// A bowl's overtones are not whole multiples of its note, and the higher ones die sooner.
// Each is a pair of tones `beat` hertz apart, which makes it waver.
const PARTIALS = [
  { hertz: 523, beat: 1.1, loudness: 0.68, fadeSeconds: 1.7 },
  { hertz: 1417, beat: 2.3, loudness: 0.24, fadeSeconds: 0.8 },
  { hertz: 2694, beat: 3.7, loudness: 0.08, fadeSeconds: 0.3 },
];

function bellAt(time: number) {
  const tone = (hertz: number) => Math.sin(2 * Math.PI * hertz * time);
  const sound = PARTIALS.reduce(
    (sum, { hertz, beat, loudness, fadeSeconds }) =>
      sum +
      loudness * Math.exp(-time / fadeSeconds) * (0.8 * tone(hertz) + 0.2 * tone(hertz + beat)),
    0,
  );
  // It starts and ends at nothing, or the speaker would click.
  return sound * Math.min(1, time / STRIKE_SECONDS, BELL_SECONDS - time);
}

function writeSound(path: string, seconds: number, levelAt: (time: number) => number) {
  const samples = Int16Array.from(
    { length: seconds * SAMPLE_RATE },
    (_, index) => PEAK * levelAt(index / SAMPLE_RATE),
  );
  const file = new WaveFile();
  file.fromScratch(1, SAMPLE_RATE, '16', samples);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, file.toBuffer());
}

writeSound('android/app/src/main/res/raw/bell.wav', BELL_SECONDS, bellAt);
writeSound('ios/Daywick/bell.wav', BELL_SECONDS, bellAt);
writeSound('ios/Daywick/silence.wav', 0.4, () => 0);
