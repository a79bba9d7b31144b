import {useTranslation} from 'react-i18next';

import {useFormat} from '../hooks/useFormat';
import ListRow from '../kit/ListRow';
import PersonAvatar from './PersonAvatar';
import {usePerson} from './usePerson';

const describeAudience = (t, recipientId, recipient) => {
  if (recipientId === null) {
    return t('walkie.toEveryone');
  }
  return recipient.isOwn
    ? t('walkie.history.toYou')
    : t('walkie.to', {name: recipient.label});
};

/** Who talked, to whom and when. */
const TalkEntryRow = ({entry, hasDuration, trailing}) => {
  const {t} = useTranslation();
  const {formatDay, formatTime, formatListTime, formatDuration} = useFormat();
  const {senderId, recipientId, startedAt, durationMs} = entry;
  const sender = usePerson(senderId);
  const recipient = usePerson(recipientId);
  const time = formatTime(startedAt);
  const isToday = formatListTime(startedAt) === time;
  const details = [
    isToday ? time : `${formatDay(startedAt)} ${time}`,
    describeAudience(t, recipientId, recipient),
    hasDuration && formatDuration(durationMs),
  ];

  return (
    <ListRow
      leading={<PersonAvatar personId={senderId} size={40} />}
      title={sender.label}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={trailing}
    />
  );
};

export default TalkEntryRow;
