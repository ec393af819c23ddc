import { t } from '../i18n/index.js';
import { Button } from './Button.js';
import { Screen } from './Screen.js';
import { ScreenHeader } from './ScreenHeader.js';

/** A `Screen` with Close and Save in its header. */
export function EditorScreen({ title, isSaving, isSaveDisabled, onSave, children }) {
  const header = (
    <ScreenHeader title={title} exit="close">
      <Button loading={isSaving} disabled={isSaveDisabled} onPress={onSave}>
        {t('common.save')}
      </Button>
    </ScreenHeader>
  );
  return <Screen header={header}>{children}</Screen>;
}
