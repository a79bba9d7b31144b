import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {deletePhrase, savePhrase} from '../../../redux/phraseThunks';
import {useErrorText} from '../../hooks/useErrorText';
import {useSubmit} from '../../hooks/useSubmit';
import BottomSheet from '../../kit/BottomSheet';
import ConfirmDialog from '../../kit/ConfirmDialog';
import PillButton from '../../kit/PillButton';
import TextField from '../../kit/TextField';

/** Edits `phrase`, which is new if it has no id. Give each edit its own key. */
const PhraseEditorSheet = ({phrase, isVisible, onClose}) => {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const [text, setText] = useState(phrase.text);
  const {submitThunk, isSubmitting, errorCode, clearError} = useSubmit();
  const [isDiscarding, setIsDiscarding] = useState(false);

  const applyChange = async thunk => {
    if (await submitThunk(thunk)) {
      onClose();
    }
  };

  const footer = (
    <>
      <PillButton
        label={t('common.save')}
        isLoading={isSubmitting}
        onPress={() => applyChange(savePhrase({id: phrase.id, text}))}
      />
      {phrase.id && (
        <PillButton
          label={t('common.delete')}
          icon="delete"
          variant="text"
          onPress={() => applyChange(deletePhrase(phrase.id))}
        />
      )}
    </>
  );

  return (
    <>
      <BottomSheet
        isVisible={isVisible}
        title={t(phrase.id ? 'phrases.field' : 'phrases.add')}
        footer={footer}
        onClose={() =>
          text === phrase.text ? onClose() : setIsDiscarding(true)
        }
      >
        <TextField
          label={t('phrases.field')}
          placeholder={t('phrases.example')}
          isLabelHidden
          autoFocus
          multiline
          value={text}
          error={getErrorText(errorCode)}
          onChangeText={newText => {
            setText(newText);
            clearError();
          }}
        />
      </BottomSheet>
      <ConfirmDialog
        isVisible={isVisible && isDiscarding}
        title={t('common.discardTitle')}
        confirmLabel={t('common.discard')}
        isDestructive
        onConfirm={onClose}
        onClose={() => setIsDiscarding(false)}
      />
    </>
  );
};

export default PhraseEditorSheet;
