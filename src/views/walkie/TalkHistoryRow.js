import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectRecordingPath} from '../../redux/voiceSlice';
import Tag from '../kit/Tag';
import PlayButton from './PlayButton';
import TalkEntryRow from './TalkEntryRow';
import {useClip} from './useClip';

const TalkHistoryRow = ({entry}) => {
  const {t} = useTranslation();
  const path = useSelector(state => selectRecordingPath(state, entry.id));
  const {isPlaying, togglePlayback} = useClip(path);

  return (
    <TalkEntryRow
      entry={entry}
      hasDuration={!(entry.isMissed && path)}
      trailing={
        <>
          {entry.isMissed && (
            <Tag variant="danger" label={t('walkie.history.missed')} />
          )}
          {path && (
            <PlayButton
              variant="tonal"
              isPlaying={isPlaying}
              onPress={togglePlayback}
            />
          )}
        </>
      }
    />
  );
};

export default TalkHistoryRow;
