import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderWithStore } from '../../../test/renderWithStore';
import { ApiError, type ApiErrorCode } from '../../api';
import { SignInScreen } from './SignInScreen';

async function renderSignIn(device = {}) {
  const { store } = await renderWithStore(
    <SignInScreen
      expiredEmail={null}
      linkToken={null}
      onLinkHandled={jest.fn()}
    />,
    { device },
  );
  return store.session;
}

async function submitEmail(text: string) {
  fireEvent.changeText(screen.getByLabelText('Email'), text);
  await act(async () =>
    fireEvent.press(
      screen.getByRole('button', { name: 'Continue with email' }),
    ),
  );
}

function OpenedByLink({ token }: { token: string }) {
  const [linkToken, setLinkToken] = useState<string | null>(token);
  return (
    <SignInScreen
      expiredEmail={null}
      linkToken={linkToken}
      onLinkHandled={() => setLinkToken(null)}
    />
  );
}

test('a malformed address is refused without a request', async () => {
  const sendLink = jest.spyOn(await renderSignIn(), 'sendLink');

  await submitEmail('ana@example');

  expect(screen.getByText(/Enter an email address/)).toBeOnTheScreen();
  expect(sendLink).not.toHaveBeenCalled();
});

test.each<[ApiErrorCode, RegExp]>([
  ['unreachable', /Can’t reach Daymark/],
  ['rate_limited', /Too many attempts/],
  ['internal', /on our side/],
])(
  'the error %s is explained, and the address is kept',
  async (code, expectedText) => {
    jest
      .spyOn(await renderSignIn(), 'sendLink')
      .mockRejectedValue(new ApiError(code, code));

    await submitEmail('ana@example.com');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(
      'ana@example.com',
    );
  },
);

test('a pasted code is verified without a further press', async () => {
  const session = await renderSignIn();
  jest.spyOn(session, 'sendLink').mockResolvedValue(undefined);
  const verifyCode = jest.spyOn(session, 'verifyCode').mockResolvedValue();
  await submitEmail('Ana@Example.com ');

  await act(async () =>
    fireEvent.changeText(screen.getByLabelText('Code'), '123 456'),
  );

  expect(verifyCode).toHaveBeenCalledWith('ana@example.com', '123456');
});

test('an expired link says so and offers the email form', async () => {
  const { store, rerender } = await renderWithStore(<></>);
  jest
    .spyOn(store.session, 'verifyToken')
    .mockRejectedValue(new ApiError('invalid_code', 'expired'));

  rerender(<OpenedByLink token="expired" />);

  expect(await screen.findByText(/That link has expired/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toBeOnTheScreen();
});

test('cancelling Sign in with Apple shows no error', async () => {
  await renderSignIn({ appleCredential: null });

  await act(async () =>
    fireEvent.press(screen.getByLabelText('Sign in with Apple')),
  );

  expect(screen.queryByText(/didn’t work/)).toBeNull();
});
