import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import styled from 'styled-components/native';

import {selectWaitingMessages} from '../../redux/conversationsSlice';
import {deleteMessage} from '../../redux/conversationThunks';
import {describeMessage} from '../../redux/describeMessage';
import {useRunThunk} from '../hooks/useRunThunk';
import AppText from '../kit/AppText';
import ConfirmDialog from '../kit/ConfirmDialog';
import EmptyState from '../kit/EmptyState';
import IconButton from '../kit/IconButton';
import ListRow from '../kit/ListRow';
import Panel from '../kit/Panel';
import PanelList from '../kit/PanelList';
import ScreenLayout from '../kit/ScreenLayout';
import SectionLabel from '../kit/SectionLabel';
import MessageSummaryRow from './MessageSummaryRow';

const OutboxScreen = () => {
  const {t} = useTranslation();
  const runThunk = useRunThunk();
  const messages = useSelector(selectWaitingMessages);
  const carriedCount = useSelector(state => state.connection.carriedCount);
  const [cancelledId, setCancelledId] = useState(null);
  // A message that is delivered while the dialog is open closes the dialog.
  const cancelledMessage = messages.find(message => message.id === cancelledId);

  const cancelMessage = () => {
    setCancelledId(null);
    runThunk(deleteMessage(cancelledMessage.conversationId, cancelledId));
  };

  const renderRow = message => (
    <MessageSummaryRow
      message={message}
      trailing={
        <CancelButton
          icon="close"
          label={t('outbox.cancel')}
          onPress={() => setCancelledId(message.id)}
        />
      }
    >
      <AppText
        variant="secondary"
        tone="secondaryText"
        numberOfLines={1}
        isUserText
      >
        {describeMessage(t, message)}
      </AppText>
    </MessageSummaryRow>
  );

  const carriedPanel = carriedCount > 0 && (
    <Panel>
      <ListRow
        accessible
        icon="sync-lock"
        title={t('outbox.carried', {count: carriedCount})}
        subtitle={t('outbox.carriedHint')}
      />
    </Panel>
  );

  return (
    <ScreenLayout title={t('outbox.title')}>
      {messages.length === 0 ? (
        <EmptyState
          icon="done-all"
          tone="success"
          title={t('outbox.empty')}
          message={t('outbox.emptyHint')}
        >
          {carriedPanel}
        </EmptyState>
      ) : (
        <PanelList
          items={messages}
          header={
            <>
              {carriedPanel}
              <SectionLabel>{t('outbox.waiting')}</SectionLabel>
            </>
          }
          renderRow={renderRow}
        />
      )}
      <ConfirmDialog
        isVisible={Boolean(cancelledMessage)}
        title={t('chat.deleteMessageTitle')}
        message={t('outbox.cancelMessage')}
        confirmLabel={t('common.delete')}
        cancelLabel={t('outbox.keep')}
        isDestructive
        onConfirm={cancelMessage}
        onClose={() => setCancelledId(null)}
      />
    </ScreenLayout>
  );
};

const CancelButton = styled(IconButton)`
  margin-start: -12px;
  margin-end: 4px;
`;

export default OutboxScreen;
