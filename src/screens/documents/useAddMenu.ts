import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast, type MenuAction } from '../../components';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { usePlatform, type LocalFile } from '../../platform';
import { useActions } from '../../store';
import { addFileDocument, createPhotoTitle } from './addDocument';

/** The ways to add a document, with the props of their ActionMenu. */
export function useAddMenu(onAdded: (documentId: string) => void) {
  const { t } = useTranslation(['documents', 'common']);
  const { files, permissions, pickers } = usePlatform();
  const actions = useActions();
  const navigation = useNavigation();
  const { isSplit } = useWindowLayout();
  const [isOpen, setIsOpen] = useState(false);
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function addPickedFile(picked: Promise<LocalFile | null>, title = '') {
    try {
      const file = await picked;
      if (!file) {
        return;
      }
      const result = await addFileDocument({ actions, files }, file, { title });
      if ('refusal' in result) {
        showToast({ message: result.refusal, isError: true });
      } else {
        onAdded(result.documentId);
      }
    } catch (error) {
      console.warn('Picking a document failed', error);
      showToast({ message: t('pickFailed'), isError: true });
    }
  }

  async function takePhoto() {
    if ((await permissions.request('camera')) === 'granted') {
      await addPickedFile(pickers.takePhoto(), createPhotoTitle());
    } else {
      setIsCameraDenied(true);
    }
  }

  const choosePhoto: MenuAction = {
    icon: 'image-outline',
    label: t('choosePhoto'),
    onPress: () => addPickedFile(pickers.pickPhoto(), createPhotoTitle()),
  };
  const addActions: MenuAction[] = [
    { icon: 'camera-outline', label: t('takePhoto'), onPress: takePhoto },
    choosePhoto,
    {
      icon: 'file-outline',
      label: t('chooseFile'),
      onPress: () => addPickedFile(pickers.pickFile('document')),
    },
  ];
  if (isSplit) {
    addActions.push({
      icon: 'draw',
      label: t('newCanvas'),
      onPress: () => navigation.navigate('Canvas'),
    });
  }
  const openSettings: MenuAction = {
    icon: 'cog-outline',
    label: t('common:openSettings'),
    onPress: permissions.openSettings,
  };

  return {
    takePhoto,
    open: () => setIsOpen(true),
    menuProps: {
      isOpen,
      title: t('add'),
      actions: addActions,
      onClose: () => setIsOpen(false),
    },
    cameraDeniedProps: {
      isOpen: isCameraDenied,
      title: t('cameraDenied'),
      actions: [choosePhoto, openSettings],
      onClose: () => setIsCameraDenied(false),
    },
  };
}
