import { act, screen } from '@testing-library/react-native';
import { renderWithStore } from '../../test/renderWithStore';
import { AlarmPermissionBanner } from './AlarmPermissionBanner';

test('the banner goes when a prompt opened elsewhere is granted', async () => {
  const { platform } = await renderWithStore(<AlarmPermissionBanner />, {
    device: { permissions: { notifications: 'undetermined' } },
  });
  expect(await screen.findByText(/alarms won’t ring/)).toBeVisible();

  await act(() => platform.permissions.request('notifications'));

  expect(screen.queryByText(/alarms won’t ring/)).toBeNull();
});
