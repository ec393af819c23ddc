import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { t } from '../../i18n/index.js';

/** Replaces an editor whose record another device has deleted. */
export function MissingRecordScreen({ screenTitle, title }) {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title={screenTitle} exit="close" />}>
      <EmptyState
        icon="calendar-remove-outline"
        title={title}
        message={t('shifts.missingMessage')}
        action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
