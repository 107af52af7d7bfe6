import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const VOICES = ['slt', 'rms'];

/** Returns AAC audio of `turns`, spoken by ffmpeg's flite filter. A turn must not contain a quotation mark. */
export async function speakTurns(turns: string[]): Promise<Buffer> {
  const sources = turns.map(
    (text, index) =>
      `flite=text='${text}':voice=${
        VOICES[index % VOICES.length]
      },apad=pad_dur=0.8[turn${index}];`,
  );
  const inputs = turns.map((_, index) => `[turn${index}]`);
  const graph = `${sources.join('')}${inputs.join('')}concat=n=${
    turns.length
  }:v=0:a=1`;
  const { stdout } = await promisify(execFile)(
    'ffmpeg',
    ['-v', 'error', '-filter_complex', graph, '-b:a', '48k', '-f', 'adts', '-'],
    { encoding: 'buffer', maxBuffer: Infinity },
  );
  return stdout;
}
