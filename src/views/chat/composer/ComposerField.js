import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import AppTextInput from '../../kit/AppTextInput';
import IconButton from '../../kit/IconButton';
import ReplyQuote from '../messages/ReplyQuote';

/** The rounded input with its attach and camera buttons, under any quote. */
const ComposerField = ({
  label,
  text,
  hasError,
  replyTo,
  onChangeText,
  onAttach,
  onTakePhoto,
  onCancelReply,
}) => {
  const {t} = useTranslation();
  const inputRef = useRef(null);
  useEffect(() => {
    if (replyTo) {
      inputRef.current.focus();
    }
  }, [replyTo]);

  return (
    <Frame $borderTone={hasError ? 'danger' : 'divider'}>
      {replyTo && (
        <ReplyRow>
          <Quote message={replyTo} />
          <IconButton
            icon="close"
            label={t('composer.cancelReply')}
            onPress={onCancelReply}
          />
        </ReplyRow>
      )}
      <InputRow>
        <IconButton
          icon="add-circle"
          tone="accent"
          label={t('composer.attach')}
          onPress={onAttach}
        />
        <Input
          ref={inputRef}
          aria-label={label}
          placeholder={label}
          multiline
          value={text}
          onChangeText={onChangeText}
        />
        {text === '' && (
          <IconButton
            icon="photo-camera"
            label={t('composer.camera')}
            onPress={onTakePhoto}
          />
        )}
      </InputRow>
    </Frame>
  );
};

const Frame = styled.View`
  flex: 1;
  border-radius: 25px;
  border-width: 1px;
  border-color: ${({theme, $borderTone}) => theme.colors[$borderTone]};
  background-color: ${({theme}) => theme.colors.surface};
`;

const ReplyRow = styled.View`
  flex-direction: row;
  padding-top: 10px;
  padding-start: 12px;
`;

const Quote = styled(ReplyQuote)`
  flex: 1;
`;

const InputRow = styled.View`
  flex-direction: row;
  align-items: flex-end;
`;

const Input = styled(AppTextInput)`
  flex: 1;
  align-self: center;
  max-height: 140px;
  margin-end: ${({value}) => (value ? 14 : 0)}px;
  padding: 12px 0;
`;

export default ComposerField;
