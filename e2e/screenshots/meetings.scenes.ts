import { speakTurns } from '../../dev/demo/speakTurns';
import { expect, getButton, openDestination, signIn, test } from '../support';
import { getMeetingNotes, padAudio, startRecording } from '../support/meetings';
import { openDemoAccount } from './demoAccount';
import { captureScene, isTablet } from './scene';

test('meetings: list and detail', async ({ page }) => {
  await signIn(page, await openDemoAccount());
  await openDestination(page, 'Meetings');
  const row = getButton(page, /Harbor launch review/);
  await expect(row).toBeVisible();
  await captureScene(page, 'meetings-list');
  await row.click();
  if (isTablet()) {
    await getButton(page, 'Open transcript and notes').click();
  }
  await page.getByRole('tab', { name: 'Summary' }).click();
  await captureScene(page, 'meetings-summary');
  await page
    .getByRole('heading', { name: 'Mentioned' })
    .last()
    .scrollIntoViewIfNeeded();
  await captureScene(page, 'meetings-summary-end');
  if (!isTablet()) {
    await page.getByRole('tab', { name: 'Transcript' }).click();
  }
  await getButton(page, /Then we agreed/).click();
  await getButton(page, 'Pause').click();
  await captureScene(page, 'meetings-transcript');
  await page.getByRole('tab', { name: 'Notes' }).click();
  await getMeetingNotes(page).press('End');
  await captureScene(page, 'meetings-notes');
  await getButton(page, 'Hide keyboard').click();
  await getButton(page, 'More').click();
  await captureScene(page, 'meetings-menu');
  await getButton(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('');
  await captureScene(page, 'meetings-rename');
});

test('meetings: recorder', async ({ page, account, context }) => {
  await signIn(page, account);
  await openDestination(page, 'Meetings');
  await captureScene(page, 'meetings-empty');
  await startRecording(page, padAudio(await speakTurns(['Good morning.']), 20));
  await captureScene(page, 'meetings-recorder');
  if (!isTablet()) {
    await getButton(page, 'Notes').click();
  }
  await getMeetingNotes(page).click();
  await page.keyboard.type('Ask about the lease renewal');
  await page.evaluate(() => window.daymarkDevice.interruptRecording());
  await captureScene(page, 'meetings-recorder-notes');
  await context.setOffline(true);
  await getButton(page, 'Stop').click();
  await page.getByRole('tab', { name: 'Summary' }).click();
  await captureScene(page, 'meetings-waiting');
});

test('meetings: problems', async ({ page, account }) => {
  await account.request('POST', '/dev/usage', {
    email: account.email,
    meetingMinutes: 105,
    digests: 0,
  });
  await signIn(page, account, { permissions: { microphone: 'denied' } });
  await openDestination(page, 'Meetings');
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Import audio').click();
  await (
    await chooser
  ).setFiles({
    name: 'Quarterly business review with the port authority and the terminal operators.mp3',
    mimeType: 'audio/mpeg',
    buffer: Buffer.from('This is not audio.'),
  });
  await expect(
    page.getByRole('alert').getByText('No audio in this file').last(),
  ).toBeVisible();
  await captureScene(page, 'meetings-failed');
  await getButton(page, 'Back').click();
  await captureScene(page, 'meetings-denied');
});
