import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../components/EmptyState.js';
import { t } from '../../i18n/index.js';

export function ExportEmptyState({ format }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="calendar-blank-outline"
      title={t(`roster.export.${format}.emptyTitle`)}
      message={t(`roster.export.${format}.emptyMessage`)}
      action={{
        icon: 'calendar-plus',
        label: t('roster.export.addShifts'),
        onPress: () => navigation.navigate('BulkShifts', {}),
      }}
    />
  );
}
