import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildDocument, buildTask } from '../../../test/builders';
import { buildHandwriting } from '../../../test/handwriting';
import { renderScreen } from '../../../test/renderScreen';
import type { Document } from '../../api';
import { ActionMenu, Button } from '../../components';
import {
  MAX_DOCUMENT_BYTES,
  MAX_DOCUMENT_TEXT_LENGTH,
} from '../../domain/documents';
import { DeviceIntegrations } from './DeviceIntegrations';
import { DocumentDetail } from './DocumentDetail';
import { useAddMenu } from './useAddMenu';

const ID = '5f1f6c52-8a43-4d0b-9a0e-0d6a3c1b7e21';
const photo = {
  path: 'imported/1.jpg',
  name: 'IMG_1.jpg',
  mimeType: 'image/jpeg',
  byteCount: 100,
};

function Capture() {
  const { takePhoto, cameraDeniedProps } = useAddMenu(() => {});
  return (
    <>
      <Button label="Capture" onPress={takePhoto} />
      <ActionMenu {...cameraDeniedProps} />
    </>
  );
}

function renderDetail(fields: Partial<Document>) {
  const documents = [buildDocument({ id: ID, kind: 'shared', ...fields })];
  return renderScreen(<DocumentDetail documentId={ID} />, {
    records: { documents },
  });
}

describe('adding', () => {
  test('with the camera denied, a photo can be chosen instead', async () => {
    const { controls, workspace } = await renderScreen(<Capture />, {
      device: { permissions: { camera: 'denied' } },
    });
    controls.setPickedFile(photo);

    fireEvent.press(screen.getByText('Capture'));
    fireEvent.press(await screen.findByText('Choose a photo'));

    await waitFor(() =>
      expect(workspace.tables.documents.getAll()).toMatchObject([
        { kind: 'photo' },
      ]),
    );
  });

  test.each([
    [MAX_DOCUMENT_BYTES + 1, /too large/],
    [0, /empty/],
  ])(
    'a file of %d bytes is refused and removed',
    async (byteCount, message) => {
      const { controls, platform, workspace } = await renderScreen(<Capture />);
      controls.setPickedFile({ ...photo, byteCount });

      fireEvent.press(screen.getByText('Capture'));

      await screen.findByText(message);
      expect(workspace.tables.documents.getAll()).toEqual([]);
      expect(await platform.files.list('imported')).toEqual([]);
    },
  );
});

describe('detail', () => {
  test('text typed just before leaving is saved', async () => {
    const { workspace, unmount } = await renderDetail({ text: 'Old' });

    fireEvent.changeText(screen.getByLabelText('Text'), 'New');
    unmount();

    expect(workspace.tables.documents.get(ID)?.text).toBe('New');
  });

  test('each save of the text says what the input showed before it', async () => {
    const { workspace, controls } = await renderDetail({ text: '' });
    const updateDocument = jest.spyOn(workspace.actions, 'updateDocument');
    fireEvent.changeText(screen.getByLabelText('Text'), 'Mine');
    act(() =>
      workspace.actions.updateDocument(ID, { text: 'Read from the file' }),
    );
    updateDocument.mockClear();

    act(() => controls.setAppStatus('background'));
    fireEvent.changeText(screen.getByLabelText('Text'), 'Mine too');
    fireEvent(screen.getByLabelText('Text'), 'blur');

    expect(updateDocument.mock.calls).toEqual([
      [ID, { text: 'Mine', baseText: '' }],
      [ID, { text: 'Mine too', baseText: 'Mine' }],
    ]);
  });

  test('an unread HEIC photo names its format', async () => {
    await renderDetail({
      processState: 'failed',
      failure: 'unsupported_type',
      file: {
        name: 'IMG_1.heic',
        mimeType: 'image/heic',
        byteCount: 100,
        hasThumbnail: false,
      },
    });

    expect(screen.getByText(/HEIC format/)).toBeTruthy();
    expect(screen.getByText('Try again')).toBeTruthy();
  });

  test('a canvas is saved as an SVG image', async () => {
    const { platform } = await renderScreen(
      <DocumentDetail documentId={ID} />,
      {
        records: {
          documents: [buildDocument({ id: ID, kind: 'canvas', title: 'Plan' })],
          strokes: buildHandwriting(2).map(stroke => ({
            ...stroke,
            documentId: ID,
          })),
        },
      },
    );
    const writeText = jest.spyOn(platform.files, 'writeText');
    const saveCopy = jest.spyOn(platform.files, 'saveCopy');
    fireEvent.press(screen.getByLabelText('More'));

    fireEvent.press(await screen.findByText('Save as image'));

    await waitFor(() =>
      expect(saveCopy.mock.calls).toMatchObject([[{ name: 'Plan.svg' }]]),
    );
    expect(writeText.mock.calls[0][1].match(/<path /g)).toHaveLength(2);
  });

  test('an emptied title keeps the saved one', async () => {
    await renderDetail({ title: 'Lease' });

    fireEvent.changeText(screen.getByLabelText('Title'), ' ');
    fireEvent(screen.getByLabelText('Title'), 'blur');

    expect(screen.getByDisplayValue('Lease')).toBeTruthy();
  });

  test('an unsupported file says that its text was not read', async () => {
    await renderDetail({ processState: 'failed', failure: 'unsupported_type' });

    expect(screen.getByText('Text not read')).toBeTruthy();
    expect(screen.queryByText('Try again')).toBeNull();
  });

  test('a processing error can be retried', async () => {
    const { workspace } = await renderDetail({
      processState: 'failed',
      failure: 'processing_error',
    });

    fireEvent.press(screen.getByText('Try again'));

    expect(workspace.tables.documents.get(ID)?.processState).toBe('pending');
  });

  test('deleting asks first', async () => {
    const { workspace } = await renderDetail({});
    fireEvent.press(screen.getByLabelText('More'));
    fireEvent.press(await screen.findByText('Delete document'));
    const confirmButton = await screen.findByText('Delete');
    expect(workspace.tables.documents.get(ID)).toBeDefined();

    fireEvent.press(confirmButton);

    await screen.findByText('Document not found');
  });
});

describe('sharing in', () => {
  test('a link becomes a document that the notice opens', async () => {
    const { controls, getCurrentRoute } = await renderScreen(
      <DeviceIntegrations />,
    );

    controls.receiveItem({ id: ID, kind: 'text', text: 'https://example.com' });
    fireEvent.press(await screen.findByText('Open'));

    expect(getCurrentRoute()?.params).toEqual({ documentId: ID });
    expect(controls.getState().receivedItems).toEqual([]);
  });

  test('an item stays in the inbox while it cannot be stored', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const { controls, store } = await renderScreen(<DeviceIntegrations />);
    controls.setState({ isStorageFailing: true });

    controls.receiveItem({ id: ID, kind: 'text', text: 'Hello' });

    await screen.findByText(/couldn’t be added/);
    expect(controls.getState().receivedItems).toHaveLength(1);
    await act(store.session.close);
  });

  test('text beyond the limit is kept whole as a file', async () => {
    const text = 'a'.repeat(MAX_DOCUMENT_TEXT_LENGTH + 1);
    const { controls, workspace } = await renderScreen(<DeviceIntegrations />);

    controls.receiveItem({ id: ID, kind: 'text', text });

    await screen.findByText('Added to Documents');
    expect(workspace.sync.uploads.getUpload(ID)?.file.byteCount).toBe(
      text.length,
    );
  });
});

test.each([
  ['signing out clears the widget', true, 'Sign in to see your day.'],
  ['closing the app keeps the widget', false, 'Nothing due today'],
])('%s', async (_name, isSigningOut, message) => {
  const { controls, store, unmount } = await renderScreen(
    <DeviceIntegrations />,
    { records: { tasks: [buildTask({ dueDate: null })] } },
  );
  await waitFor(() =>
    expect(controls.getState().widgetSnapshot).not.toBeNull(),
  );

  act(() => {
    if (isSigningOut) {
      store.session.store.setState({ status: 'signedOut', expiredEmail: null });
    }
    unmount();
  });

  expect(controls.getState().widgetSnapshot?.entries[0].small.message).toBe(
    message,
  );
});
