import { useFormState } from 'react-hook-form';

import { Button } from '../../../components/Button.js';
import { Notice } from '../../../components/Notice.js';
import { Sheet } from '../../../components/Sheet.js';
import { t } from '../../../i18n/index.js';
import { InviteCodeDetails } from './InviteCodeDetails.js';
import { InviteFields } from './InviteFields.js';

/** Takes the `sheetProps` of `useInviteSheet`. One sheet holds both steps: iOS cannot swap two modals at once. */
export function InviteSheet({ isVisible, recipient, codeShare, control, onSubmit, onClose, onHidden }) {
  const { errors, isSubmitting } = useFormState({ control });

  if (codeShare) {
    return (
      <Sheet
        isVisible={isVisible}
        title={t('sharing.inviteCode.title')}
        onClose={onClose}
        onHidden={onHidden}
      >
        <InviteCodeDetails share={codeShare} onDone={onClose} />
      </Sheet>
    );
  }

  const footer = (
    <>
      {errors.root && <Notice severity="error" message={errors.root.message} />}
      <Button loading={isSubmitting} disabled={isSubmitting || !isVisible} onPress={onSubmit}>
        {t('sharing.invite.send')}
      </Button>
    </>
  );

  return (
    <Sheet
      isVisible={isVisible}
      isPadded={false}
      title={
        recipient ? t('sharing.invite.shareBackTitle', { name: recipient.name }) : t('sharing.invite.title')
      }
      footer={footer}
      onClose={() => !isSubmitting && onClose()}
      onHidden={onHidden}
    >
      <InviteFields control={control} isAddressFixed={Boolean(recipient)} />
    </Sheet>
  );
}
