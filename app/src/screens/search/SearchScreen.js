import { parseSearchTerms } from '@daymoon/domain';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Searchbar, useTheme } from 'react-native-paper';

import { Screen } from '../../components/Screen.js';
import { CONTROL_MAX_FONT_SCALE, SPACING } from '../../constants/tokens.js';
import { t } from '../../i18n/index.js';
import { SearchMessage } from './SearchMessage.js';
import { SearchResults } from './SearchResults.js';

export function SearchScreen({ navigation }) {
  const { colors } = useTheme();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const terms = useMemo(() => parseSearchTerms(deferredQuery), [deferredQuery]);

  const header = (
    <Searchbar
      autoFocus
      autoCorrect={false}
      autoCapitalize="none"
      aria-label={t('search.label')}
      placeholder={t('search.placeholder')}
      placeholderTextColor={colors.onSurfaceVariant}
      icon="arrow-left"
      iconColor={colors.onSurface}
      searchAccessibilityLabel={t('common.back')}
      onIconPress={() => navigation.goBack()}
      clearIcon="close"
      clearAccessibilityLabel={t('search.clear')}
      maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
      value={query}
      onChangeText={setQuery}
      style={[styles.searchbar, { backgroundColor: colors.surfaceVariant }]}
      inputStyle={[styles.input, { color: colors.onSurface }]}
    />
  );

  return (
    <Screen header={header} isScrollable={false}>
      {terms.length > 0 ? (
        <SearchResults terms={terms} />
      ) : (
        <SearchMessage icon="text-search" textKey="search.intro" />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchbar: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
  input: { minHeight: 0 },
});
