import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {useSelector} from 'react-redux';

import {
  deleteAllRecordings,
  deleteRecording,
} from '../../redux/voiceClipThunks';
import {MAX_RECORDING_COUNT} from '../../voice/voiceLimits';
import {usePremiumGate} from '../hooks/usePremiumGate';
import {useRunThunk} from '../hooks/useRunThunk';
import ConfirmDialog from '../kit/ConfirmDialog';
import EmptyState from '../kit/EmptyState';
import IconButton from '../kit/IconButton';
import Panel from '../kit/Panel';
import ScreenLayout from '../kit/ScreenLayout';
import SwitchRow from '../kit/SwitchRow';
import RecordingRow from './RecordingRow';
import {useSetting} from './useSetting';

const RecordingsScreen = () => {
  const {t} = useTranslation();
  const runThunk = useRunThunk();
  const gateAction = usePremiumGate();
  const recordings = useSelector(state => state.voice.recordings);
  const [isRecordingOn, setIsRecordingOn] = useSetting('isRecordingOn');
  const [deletion, setDeletion] = useState({isVisible: false});

  const askToDelete = (titleKey, thunk) =>
    setDeletion({isVisible: true, titleKey, thunk});
  const closeDialog = () => setDeletion({...deletion, isVisible: false});

  return (
    <ScreenLayout
      title={t('recordings.title')}
      actions={
        recordings.length > 0 && (
          <IconButton
            icon="delete-sweep"
            variant="header"
            label={t('recordings.deleteAll')}
            onPress={() =>
              askToDelete('recordings.deleteAll', deleteAllRecordings())
            }
          />
        )
      }
    >
      <FlatList
        data={recordings}
        contentContainerStyle={CONTENT_STYLE}
        ListHeaderComponent={
          <Panel>
            <SwitchRow
              icon="voicemail"
              title={t('recordings.record')}
              subtitle={t('recordings.recordHint', {
                limit: MAX_RECORDING_COUNT,
              })}
              isPremium
              value={isRecordingOn}
              onValueChange={gateAction(setIsRecordingOn)}
            />
          </Panel>
        }
        ListEmptyComponent={
          <EmptyState
            icon="voicemail"
            title={t('recordings.empty')}
            message={t('recordings.emptyHint')}
          />
        }
        renderItem={({item}) => (
          <RecordingRow
            recording={item}
            onDelete={() =>
              askToDelete('recordings.deleteOne', deleteRecording(item.id))
            }
          />
        )}
      />
      <ConfirmDialog
        isVisible={deletion.isVisible}
        title={deletion.titleKey && t(deletion.titleKey)}
        message={t('recordings.deleteHint')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => {
          closeDialog();
          runThunk(deletion.thunk);
        }}
        onClose={closeDialog}
      />
    </ScreenLayout>
  );
};

const CONTENT_STYLE = {
  flexGrow: 1,
  alignSelf: 'center',
  width: '100%',
  maxWidth: 640,
  gap: 12,
  padding: 16,
};

export default RecordingsScreen;
