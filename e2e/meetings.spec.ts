import { speakTurns } from '../dev/demo/speakTurns';
import {
  expect,
  getButton,
  openDestination,
  signIn,
  test,
  viewports,
} from './support';
import {
  getMeetingNotes,
  padAudio,
  requireSpeechEngine,
  startRecording,
} from './support/meetings';

const PROCESSING = { timeout: 60_000 };

const TURNS = [
  'Today we need to talk about the launch of the new website.',
  'The support team needs a few more days of training.',
  'We decided to launch the website next month.',
  'I will send the budget to Sarah by Friday.',
];

test('Background recording: two locked minutes become a ready meeting with transcript and summary', async ({
  page,
  account,
}) => {
  requireSpeechEngine();
  await page.clock.install();
  await signIn(page, account);
  await startRecording(page, padAudio(await speakTurns(TURNS), 120));

  await page.evaluate(() => window.daymarkDevice.setAppStatus('background'));
  await page.clock.fastForward('02:00');
  await page.evaluate(() => window.daymarkDevice.setAppStatus('active'));
  await expect(page.getByRole('timer')).toHaveText(/^02:/);
  await getButton(page, 'Stop').click();

  await expect(getButton(page, /website next month/i).last()).toBeVisible(
    PROCESSING,
  );
  await expect(page.getByRole('heading', { name: 'Agreements' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: /budget/ })).toBeVisible();
  await page.getByRole('tab', { name: 'Transcript' }).click();
  await getButton(page, /days of training/).click();
  await expect(getButton(page, 'Pause')).toBeVisible();
  const [meeting] = (await account.getChanges()).meetings;
  expect(meeting).toMatchObject({ status: 'ready', durationSec: 120 });
  expect(meeting.summary).not.toEqual([]);
  expect(await page.evaluate(() => window.daymarkDevice.listFiles())).toEqual(
    [],
  );
});

test('Free limit: with 120 minutes used, Record opens the paywall', async ({
  page,
  account,
}) => {
  await account.request('POST', '/dev/usage', {
    email: account.email,
    meetingMinutes: 120,
    digests: 0,
  });
  await signIn(page, account);
  await openDestination(page, 'Meetings');
  await expect(
    page.getByText('You’ve used this month’s meeting minutes.'),
  ).toBeVisible();

  await getButton(page, 'Record').click();

  await expect(getButton(page, /Restore purchases/)).toBeVisible();
  expect((await account.getChanges()).meetings).toEqual([]);
});

test('notes stopped mid-word survive processing, beside the transcript on a tablet', async ({
  page,
  account,
}) => {
  requireSpeechEngine();
  await page.setViewportSize(viewports.tabletLandscape);
  await signIn(page, account);
  await startRecording(page, await speakTurns(TURNS.slice(1, 2)));
  await getMeetingNotes(page).click();
  await page.keyboard.type('ask about the cate');

  await getButton(page, 'Stop').click();

  await expect(getButton(page, /days of training/)).toBeVisible(PROCESSING);
  await page.setViewportSize({ width: 590, height: 820 });
  await expect(getButton(page, /days of training/)).toBeVisible();
  await expect(getMeetingNotes(page)).toHaveText('ask about the cate');
  const [meeting] = (await account.getChanges()).meetings;
  expect(meeting.notesHtml).toContain('>ask about the cate<');
});

test('a recording cut off by a killed app is processed after the next launch', async ({
  page,
  account,
}) => {
  requireSpeechEngine();
  await signIn(page, account);
  const audio = await speakTurns(TURNS);
  await startRecording(page, audio.subarray(0, Math.floor(audio.length * 0.7)));

  await page.goto('/');

  const dialog = page.getByRole('alertdialog', { name: 'Recording stopped' });
  await getButton(dialog, 'Open meeting').click();
  await page.getByRole('tab', { name: 'Transcript' }).click();
  await expect(getButton(page, /days of training/)).toBeVisible(PROCESSING);
});
