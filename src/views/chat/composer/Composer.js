import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import styled from 'styled-components/native';
import * as v from 'valibot';

import {TEXT_SCHEMA} from '../../../messaging/textRules';
import {reportTyping, sendText} from '../../../redux/conversationThunks';
import {selectVoiceDraft} from '../../../redux/voiceSlice';
import {useRunThunk} from '../../hooks/useRunThunk';
import FieldMessage from '../../kit/FieldMessage';
import IconButton from '../../kit/IconButton';
import {useAttachmentActions} from '../../media/useAttachmentActions';
import ShareLocationDialog from '../../sos/ShareLocationDialog';
import VoiceRecorderBar from '../../walkie/VoiceRecorderBar';
import AttachmentSheet from './AttachmentSheet';
import ComposerField from './ComposerField';
import PhrasePickerSheet from './PhrasePickerSheet';
import {useDraft} from './useDraft';

const BUTTON_SIZE_DP = 50;

// Whatever was typed while the message was being saved stays in the field.
const removePrefix = (text, prefix) =>
  text.startsWith(prefix) ? text.slice(prefix.length) : text;

const Composer = ({conversationId, label, replyTo, onClearReply}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const runThunk = useRunThunk();
  const destination = {
    conversationId,
    replyToId: replyTo?.id,
    onSent: onClearReply,
  };
  const attachmentActions = useAttachmentActions(destination);
  const [text, setText] = useDraft(conversationId);
  const [openTool, setOpenTool] = useState(null);
  const hasVoiceDraft = useSelector(
    state => selectVoiceDraft(state, conversationId) !== null,
  );
  const isSending = useRef(false);
  const hasText = text.trim() !== '';
  const isTooLong = hasText && !v.is(TEXT_SCHEMA, text);
  const closeTool = () => setOpenTool(null);

  const changeText = newText => {
    setText(newText);
    if (newText !== '') {
      dispatch(reportTyping(conversationId));
    }
  };

  const sendBody = async body => {
    const message = await runThunk(
      sendText({conversationId, text: body, replyToId: replyTo?.id}),
    );
    if (message) {
      onClearReply();
    }
    return message;
  };

  const sendDraft = async () => {
    if (isSending.current) {
      return;
    }
    isSending.current = true;
    if (await sendBody(text)) {
      setText(currentText => removePrefix(currentText, text));
    }
    isSending.current = false;
  };

  if (openTool === 'recorder' || hasVoiceDraft) {
    return <VoiceRecorderBar {...destination} onClose={closeTool} />;
  }

  const mainButtonProps = hasText
    ? {
        icon: 'send',
        label: t('common.send'),
        disabled: isTooLong,
        onPress: sendDraft,
      }
    : {
        icon: 'mic',
        label: t('composer.record'),
        onPress: () => setOpenTool('recorder'),
      };
  return (
    <Container>
      <FieldMessage error={isTooLong && t('errors.TEXT_TOO_LONG')} isCentered />
      <Row>
        <ComposerField
          label={label}
          text={text}
          hasError={isTooLong}
          replyTo={replyTo}
          onChangeText={changeText}
          onAttach={() => setOpenTool('attachments')}
          onTakePhoto={() => attachmentActions.takePhoto()}
          onCancelReply={onClearReply}
        />
        <IconButton
          variant="filled"
          size={BUTTON_SIZE_DP}
          {...mainButtonProps}
        />
      </Row>
      <AttachmentSheet
        isVisible={openTool === 'attachments'}
        actions={{
          ...attachmentActions,
          pickPhrase: () => setOpenTool('phrases'),
          shareLocation: () => setOpenTool('location'),
        }}
        onClose={closeTool}
      />
      <PhrasePickerSheet
        isVisible={openTool === 'phrases'}
        onSend={sendBody}
        onClose={closeTool}
      />
      <ShareLocationDialog
        {...destination}
        isVisible={openTool === 'location'}
        onClose={closeTool}
      />
    </Container>
  );
};

const Container = styled.View`
  gap: 6px;
  padding: 6px 12px 8px;
`;

const Row = styled.View`
  flex-direction: row;
  align-items: flex-end;
  gap: 8px;
`;

export default Composer;
