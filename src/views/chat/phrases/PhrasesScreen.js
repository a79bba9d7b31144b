import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectPhrases} from '../../../redux/phrasesSlice';
import {usePremiumGate} from '../../hooks/usePremiumGate';
import EmptyState from '../../kit/EmptyState';
import Icon from '../../kit/Icon';
import ListRow from '../../kit/ListRow';
import PanelList from '../../kit/PanelList';
import PillButton from '../../kit/PillButton';
import ScreenLayout from '../../kit/ScreenLayout';
import PhraseEditorSheet from './PhraseEditorSheet';

const NEW_PHRASE = {text: ''};

const PhrasesScreen = () => {
  const {t} = useTranslation();
  const gateAction = usePremiumGate();
  const phrases = useSelector(selectPhrases);
  const [editor, setEditor] = useState({
    key: 0,
    phrase: NEW_PHRASE,
    isVisible: false,
  });
  const editPhrase = gateAction(phrase =>
    setEditor({key: editor.key + 1, phrase, isVisible: true}),
  );

  const renderRow = phrase => (
    <ListRow
      title={phrase.text}
      trailing={<Icon name="edit" size={20} />}
      onPress={() => editPhrase(phrase)}
    />
  );

  return (
    <ScreenLayout
      title={t('phrases.title')}
      footer={
        <PillButton
          label={t('phrases.add')}
          icon="add"
          onPress={() => editPhrase(NEW_PHRASE)}
        />
      }
    >
      {phrases.length === 0 ? (
        <EmptyState
          icon="bolt"
          title={t('phrases.emptyTitle')}
          message={t('phrases.empty')}
        />
      ) : (
        <PanelList items={phrases} dividerInset={16} renderRow={renderRow} />
      )}
      <PhraseEditorSheet
        key={editor.key}
        phrase={editor.phrase}
        isVisible={editor.isVisible}
        onClose={() => setEditor({...editor, isVisible: false})}
      />
    </ScreenLayout>
  );
};

export default PhrasesScreen;
