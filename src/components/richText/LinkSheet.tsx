import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseLinkAddress } from '../../domain/linkAddress';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { SheetHeader } from '../SheetHeader';
import { TextField } from '../TextField';

type FormProps = {
  href: string | null;
  /** Null removes the link. */
  onSubmit: (href: string | null) => void;
};

export function LinkSheet({
  isOpen,
  onClose,
  ...formProps
}: FormProps & { isOpen: boolean; onClose: () => void }) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <LinkForm {...formProps} />
    </Sheet>
  );
}

function LinkForm({ href, onSubmit }: FormProps) {
  const { t } = useTranslation(['note', 'common']);
  const [address, setAddress] = useState(href ?? '');
  const [isInvalid, setIsInvalid] = useState(false);

  const submitAddress = () => {
    const parsedHref = parseLinkAddress(address);
    setIsInvalid(parsedHref === null);
    if (parsedHref !== null) {
      onSubmit(parsedHref);
    }
  };

  return (
    <>
      <SheetHeader
        title={t('link.title')}
        doneLabel={t('common:save')}
        onDone={submitAddress}
      />
      <TextField
        autoFocus
        label={t('link.address')}
        placeholder={t('link.placeholder')}
        value={address}
        error={isInvalid ? t('link.invalid') : null}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={setAddress}
        onSubmitEditing={submitAddress}
      />
      {href !== null && (
        <Button
          variant="danger"
          label={t('link.remove')}
          onPress={() => onSubmit(null)}
        />
      )}
    </>
  );
}
