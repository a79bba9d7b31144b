import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {MOTION_DURATION_MS} from '../../hooks/useReducedMotion';
import {useRowDensity} from '../../hooks/useRowDensity';
import {useServices} from '../../hooks/useServices';
import AppTextInput from '../../kit/AppTextInput';
import IconButton from '../../kit/IconButton';
import ReplyQuote from '../messages/ReplyQuote';

// Android shows no keyboard until the message menu's window has closed.
const FOCUS_DELAY_MS = MOTION_DURATION_MS + 100;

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
  const {fitsValue: fitsCameraButton} = useRowDensity();
  const hasCameraButton = text === '' && fitsCameraButton;
  const {clock} = useServices();
  const inputRef = useRef(null);
  useEffect(() => {
    if (replyTo) {
      return clock.startTimer(FOCUS_DELAY_MS, () => inputRef.current?.focus());
    }
  }, [clock, replyTo]);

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
        <InputFrame $hasEndButton={hasCameraButton}>
          <Input
            ref={inputRef}
            aria-label={label}
            placeholder={label}
            multiline
            hitSlop={12}
            value={text}
            onChangeText={onChangeText}
          />
        </InputFrame>
        {hasCameraButton && (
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

const InputFrame = styled.View`
  flex: 1;
  align-self: center;
  padding-top: 10px;
  padding-bottom: 10px;
  padding-end: ${({$hasEndButton}) => ($hasEndButton ? 0 : 14)}px;
`;

const Input = styled(AppTextInput)`
  max-height: 120px;
`;

export default ComposerField;
