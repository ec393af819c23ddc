import { useNavigation } from '@react-navigation/native';

import { t } from '../i18n/index.js';
import { EmptyState } from './EmptyState.js';
import { Screen } from './Screen.js';
import { ScreenHeader } from './ScreenHeader.js';

/** Replaces an editor whose record another device has deleted. */
export function MissingRecordScreen({ screenTitle, title }) {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title={screenTitle} exit="close" />}>
      <EmptyState
        icon="calendar-remove-outline"
        title={title}
        message={t('common.missingRecord')}
        action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
