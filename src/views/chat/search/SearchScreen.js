import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useErrorText} from '../../hooks/useErrorText';
import EmptyState from '../../kit/EmptyState';
import ErrorState from '../../kit/ErrorState';
import LoadingState from '../../kit/LoadingState';
import PanelList from '../../kit/PanelList';
import ScreenLayout from '../../kit/ScreenLayout';
import SearchField from './SearchField';
import SearchResultRow from './SearchResultRow';
import {useMessageSearch} from './useMessageSearch';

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
      titleContent={<SearchField value={text} onChangeText={setText} />}
    >
      {renderResult()}
    </ScreenLayout>
  );
};

export default SearchScreen;
