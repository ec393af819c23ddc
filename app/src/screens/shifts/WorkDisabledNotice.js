import { createPutChange, WORK_TYPE_ID } from '@daymoon/domain';

import { Button } from '../../components/Button.js';
import { Notice } from '../../components/Notice.js';
import { useRecord } from '../../contexts/StoreContext.js';
import { useCommit } from '../../hooks/useCommit.js';
import { t } from '../../i18n/index.js';

/** While the Work type is disabled, a saved shift appears nowhere. */
export function WorkDisabledNotice() {
  const workType = useRecord('eventTypes', WORK_TYPE_ID);
  const commit = useCommit();
  if (workType?.enabled !== false) return null;

  const enableWorkType = () => commit(() => [createPutChange('eventTypes', { ...workType, enabled: true })]);
  return (
    <Notice icon="eye-off-outline" title={t('shifts.disabled.title')} message={t('shifts.disabled.message')}>
      <Button mode="outlined" onPress={enableWorkType}>
        {t('shifts.disabled.action')}
      </Button>
    </Notice>
  );
}
