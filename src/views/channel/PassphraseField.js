import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import Icon from '../kit/Icon';
import IconButton from '../kit/IconButton';
import TextField from '../kit/TextField';

const PassphraseField = ({value, ...fieldProps}) => {
  const {t} = useTranslation();
  const [isHidden, setIsHidden] = useState(false);
  const isPrivate = value.trim() !== '';

  return (
    <TextField
      label={t('channel.passphraseOptional')}
      hint={t(isPrivate ? 'channel.privateHint' : 'channel.publicHint')}
      value={value}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      secureTextEntry={isHidden}
      leading={<Icon name={isPrivate ? 'lock' : 'lock-open'} size={20} />}
      trailing={
        <VisibilityButton
          icon={isHidden ? 'visibility' : 'visibility-off'}
          label={t(
            isHidden ? 'channel.showPassphrase' : 'channel.hidePassphrase',
          )}
          onPress={() => setIsHidden(!isHidden)}
        />
      }
      {...fieldProps}
    />
  );
};

const VisibilityButton = styled(IconButton)`
  margin-end: -10px;
`;

export default PassphraseField;
