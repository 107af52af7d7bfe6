import { randomUUID } from 'node:crypto';
import { speakTurns } from '../../dev/demo/speakTurns';
import type { Meeting } from '../../src/api/schema.gen';
import { buildMeeting } from '../../test/builders';
import {
  expect,
  getButton,
  openDestination,
  openLink,
  signIn,
  test,
} from '../support';
import { startRecording } from '../support/meetings';
import { captureScene } from './scene';
import { serveRecords } from './serveRecords';

const HOUR_MS = 3_600_000;

function buildPastMeeting(hoursAgo: number, fields: Partial<Meeting>) {
  const startedAt = new Date(Date.now() - hoursAgo * HOUR_MS).toISOString();
  return buildMeeting({ startedAt, hasSpeech: false, ...fields });
}

test('meetings: each status', async ({ page, account }) => {
  const processing = buildPastMeeting(2, {
    title:
      'Quarterly review with the port authority and the terminal operators',
    status: 'processing',
    progress: 0.4,
    durationSec: 4500,
  });
  const failed = buildPastMeeting(24, {
    title: 'Supplier call',
    status: 'failed',
    failure: 'processing_error',
  });
  const silent = buildPastMeeting(25, { title: 'Meeting at 11:00' });
  const withoutAudio = { hasAudio: false, durationSec: 0 };
  await serveRecords(page, 'meetings', [
    buildPastMeeting(0, { ...withoutAudio, status: 'recording' }),
    buildPastMeeting(1, {
      ...withoutAudio,
      title: 'Design check-in',
      status: 'uploading',
    }),
    processing,
    failed,
    silent,
  ]);
  await signIn(page, account);
  await openDestination(page, 'Meetings');
  await expect(getButton(page, /Supplier call/)).toBeVisible();
  await captureScene(page, 'meetings-statuses');

  for (const [name, id] of Object.entries({
    processing: processing.id,
    retry: failed.id,
    silent: silent.id,
    missing: randomUUID(),
  })) {
    await openLink(page, `daymark://meeting/${id}`);
    await captureScene(page, `meetings-${name}`);
  }
});

test('meetings: the monthly limit', async ({ page, account }) => {
  await account.request('POST', '/dev/usage', {
    email: account.email,
    meetingMinutes: 120,
    digests: 0,
  });
  await signIn(page, account);
  await openDestination(page, 'Meetings');
  await expect(getButton(page, 'See plans')).toBeVisible();
  await captureScene(page, 'meetings-limit');

  await getButton(page, 'Record').click();
  await captureScene(page, 'paywall-limit');
});

test('meetings: paused, and cut off by a killed app', async ({
  page,
  account,
}) => {
  await signIn(page, account);
  await startRecording(page, await speakTurns(['Good morning.']));
  await getButton(page, 'Pause').click();
  await captureScene(page, 'meetings-paused');

  await page.goto('/');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScene(page, 'meetings-recovered');
});
