import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import styled from 'styled-components/native';

import IconButton from '../kit/IconButton';
import Panel from '../kit/Panel';
import ClipControls from './ClipControls';
import TalkEntryRow from './TalkEntryRow';

const RecordingRow = ({recording, onDelete}) => {
  const {t} = useTranslation();
  const {path, durationMs, waveform} = recording;
  return (
    <Panel>
      <View>
        <TalkEntryRow
          entry={recording}
          trailing={
            <IconButton
              icon="delete-outline"
              label={t('common.delete')}
              size={40}
              onPress={onDelete}
            />
          }
        />
        <Inset>
          <ClipControls {...{path, durationMs, waveform}} />
        </Inset>
      </View>
    </Panel>
  );
};

const Inset = styled.View`
  padding: 0 16px 10px;
`;

export default RecordingRow;
