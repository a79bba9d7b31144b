import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useErrorText} from '../../hooks/useErrorText';
import AppTextInput from '../../kit/AppTextInput';
import EmptyState from '../../kit/EmptyState';
import ErrorState from '../../kit/ErrorState';
import IconButton from '../../kit/IconButton';
import LoadingState from '../../kit/LoadingState';
import ScreenLayout from '../../kit/ScreenLayout';
import PanelList from '../../people/PanelList';
import SearchResultRow from './SearchResultRow';
import {useMessageSearch} from './useMessageSearch';

const MAX_QUERY_LENGTH = 200;

/** Searches the conversation in `params.conversationId`, or else all. */
const SearchScreen = ({route}) => {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const [text, setText] = useState('');
  const query = text.trim();
  const {result, retrySearch} = useMessageSearch(
    query,
    route.params?.conversationId,
  );

  const renderResult = () => {
    if (query === '') {
      return (
        <EmptyState
          icon="search"
          title={t('search.title')}
          message={t('search.hint')}
        />
      );
    }
    if (!result) {
      return <LoadingState />;
    }
    if (result.error) {
      return (
        <ErrorState
          message={getErrorText(result.error)}
          onRetry={retrySearch}
        />
      );
    }
    return result.messages.length === 0 ? (
      <EmptyState
        icon="search-off"
        title={t('search.noResults')}
        message={t('search.noResultsHint')}
      />
    ) : (
      <PanelList
        items={result.messages}
        renderRow={message => (
          <SearchResultRow message={message} query={result.query} />
        )}
      />
    );
  };

  return (
    <ScreenLayout
      titleContent={
        <AppTextInput
          aria-label={t('search.title')}
          placeholder={t('search.title')}
          tone="onHeader"
          placeholderTone="onHeader"
          autoFocus
          autoCapitalize="none"
          enterKeyHint="search"
          hitSlop={12}
          maxLength={MAX_QUERY_LENGTH}
          value={text}
          onChangeText={setText}
        />
      }
      actions={
        text !== '' && (
          <IconButton
            icon="close"
            variant="header"
            label={t('search.clear')}
            onPress={() => setText('')}
          />
        )
      }
    >
      {renderResult()}
    </ScreenLayout>
  );
};

export default SearchScreen;
