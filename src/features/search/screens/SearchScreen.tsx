import { StyleSheet } from 'react-native';

import { PublicListContext } from '@/components/anime/PublicListContext';
import { SearchField } from '@/components/controls/TextField';
import { Screen } from '@/components/Screen';
import { useTranslation } from '@/i18n/useTranslation';
import { spacing } from '@/theme';
import { MAX_KEYWORD_LENGTH } from '@mitacho/core/catalogue/catalogueApi';

import { FilterControls } from '../components/FilterControls';
import { ResultsSection } from '../components/ResultsSection';
import { SearchBanner } from '../components/SearchBanner';
import { Suggestions } from '../components/Suggestions';
import { useSearchScreen } from '../hooks/useSearchScreen';

export default function SearchScreen() {
  const { t } = useTranslation();
  const { search, filterState, popularRequest, ...screen } = useSearchScreen();

  return (
    <Screen title={t('common.tabs.search')}>
      <SearchField
        testID="search-input"
        label={t('search.keyword.label')}
        placeholder={t('search.keyword.placeholder')}
        error={
          search.isKeywordTooLong ? t('search.keyword.tooLong', { limit: MAX_KEYWORD_LENGTH }) : undefined
        }
        value={screen.inputText}
        containerStyle={styles.field}
        onChangeText={screen.setInputText}
        onSubmitEditing={() => screen.submitKeyword(screen.inputText)}
      />
      <FilterControls state={filterState} />
      <SearchBanner
        isOnline={screen.isOnline}
        request={search.hasCriteria ? search.request : popularRequest}
      />
      <PublicListContext value>
        {!search.hasCriteria && (
          <Suggestions popularRequest={popularRequest} onSelectKeyword={screen.submitKeyword} />
        )}
        {search.hasCriteria && !search.isKeywordTooLong && (
          <ResultsSection
            request={search.request}
            results={search.results}
            onClearFilters={filterState.clearFilters}
          />
        )}
      </PublicListContext>
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { marginHorizontal: spacing.lg, marginBottom: spacing.xs } });
