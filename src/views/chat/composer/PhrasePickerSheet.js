import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectPhrases} from '../../../redux/phrasesSlice';
import ActionSheet from '../../kit/ActionSheet';

const PhrasePickerSheet = ({isVisible, onSend, onClose}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const phrases = useSelector(selectPhrases);
  const hasPhrases = phrases.length > 0;
  return (
    <ActionSheet
      isVisible={isVisible}
      title={t('phrases.title')}
      actions={[
        ...phrases.map(({text}) => ({
          icon: 'send',
          label: text,
          onPress: () => onSend(text),
        })),
        {
          icon: hasPhrases ? 'edit' : 'add',
          label: t(hasPhrases ? 'phrases.edit' : 'phrases.add'),
          subtitle: !hasPhrases && t('phrases.empty'),
          onPress: () => navigation.navigate('Phrases'),
        },
      ]}
      onClose={onClose}
    />
  );
};

export default PhrasePickerSheet;
