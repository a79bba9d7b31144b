import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import AppTextInput from '../../kit/AppTextInput';
import IconButton from '../../kit/IconButton';

const MAX_QUERY_LENGTH = 200;

/** The query input, which takes the place of the app bar's title. */
const SearchField = ({value, onChangeText}) => {
  const {t} = useTranslation();
  return (
    <Pill>
      <Input
        aria-label={t('search.title')}
        placeholder={t('search.title')}
        autoFocus
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        value={value}
        onChangeText={onChangeText}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          label={t('search.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </Pill>
  );
};

const Pill = styled.View`
  flex-direction: row;
  align-items: center;
  margin-end: 8px;
  margin-bottom: 4px;
  padding-start: 18px;
  border-radius: 24px;
  background-color: ${({theme}) => theme.colors.background};
`;

const Input = styled(AppTextInput)`
  flex: 1;
  min-height: 48px;
`;

export default SearchField;
