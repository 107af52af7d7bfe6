import { expect, type Locator, type Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { getButton, openDestination } from './actions';
import { test } from './fixtures';
import { getEditor } from './note';

/** Skips the test where the speech engine is not installed, except in CI, where it fails. */
export function requireSpeechEngine(): void {
  const { SPEECH_LIBRARY_PATH, SPEECH_MODEL_DIRECTORY, CI } = process.env;
  const isInstalled = Boolean(SPEECH_LIBRARY_PATH && SPEECH_MODEL_DIRECTORY);
  const reason =
    'SPEECH_LIBRARY_PATH and SPEECH_MODEL_DIRECTORY must name the speech engine';
  test.skip(!isInstalled && !CI, reason);
  expect(isInstalled, reason).toBe(true);
}

/** Extends ADTS `audio` with silence to `seconds`, in the format that a phone records. */
export function padAudio(audio: Buffer, seconds: number): Buffer {
  const options = `-v error -i - -af apad=whole_dur=${seconds} -b:a 32k -f adts -`;
  return execFileSync('ffmpeg', options.split(' '), { input: audio });
}

/** Starts a recording in which the simulated microphone hears `audio`. */
export async function startRecording(page: Page, audio: Buffer): Promise<void> {
  await page.evaluate(
    base64 => window.daymarkDevice.setRecordingAudio(base64),
    audio.toString('base64'),
  );
  await openDestination(page, 'Meetings');
  await getButton(page, 'Record').click();
  await expect(getButton(page, 'Pause')).toBeVisible();
}

export function getMeetingNotes(page: Page): Locator {
  return getEditor(page, 'Meeting notes');
}
