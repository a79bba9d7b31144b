import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectLastTalk, selectRecordingPath} from '../../redux/voiceSlice';
import {isolateText} from '../../utils/text';
import {MINUTE_MS} from '../../utils/time';
import {useFormat} from '../hooks/useFormat';
import {useNow} from '../hooks/useNow';
import Chip from '../kit/Chip';
import Tag from '../kit/Tag';
import PersonAvatar from './PersonAvatar';
import {useClip} from './useClip';
import {usePerson} from './usePerson';

/** Who talked last. It replays them if they were recorded. */
const LastTalkChip = ({onOpenHistory}) => {
  const {t} = useTranslation();
  const {formatAge, formatDuration} = useFormat();
  const nowMs = useNow(MINUTE_MS);
  const entry = useSelector(selectLastTalk);
  const path = useSelector(state => selectRecordingPath(state, entry?.id));
  const {label: name} = usePerson(entry?.senderId);
  const {isPlaying, togglePlayback} = useClip(path);

  if (!entry) {
    return null;
  }
  const trailing = entry.isMissed && (
    <Tag variant="danger" label={t('walkie.history.missed')} />
  );
  if (path) {
    const duration = formatDuration(entry.durationMs);
    return (
      <Chip
        icon={isPlaying ? 'pause' : 'replay'}
        label={t('walkie.replay', {name, duration})}
        trailing={trailing}
        onPress={togglePlayback}
      />
    );
  }
  return (
    <Chip
      leading={<PersonAvatar personId={entry.senderId} size={28} />}
      label={`${isolateText(name)} · ${formatAge(nowMs - entry.startedAt)}`}
      trailing={trailing}
      onPress={onOpenHistory}
    />
  );
};

export default LastTalkChip;
