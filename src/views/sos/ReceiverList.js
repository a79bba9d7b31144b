import {useTranslation} from 'react-i18next';

import Avatar from '../kit/Avatar';
import ListRow from '../kit/ListRow';
import Panel from '../kit/Panel';
import Tag from '../kit/Tag';

/** Who has the own SOS, with those on their way first. */
const ReceiverList = ({receivers}) => {
  const {t} = useTranslation();
  return (
    <Panel>
      {receivers.map(({id, name, color, isOnWay}) => (
        <ListRow
          key={id}
          accessible
          leading={<Avatar name={name} color={color} size={36} />}
          title={name}
          trailing={
            <Tag
              label={t(isOnWay ? 'sos.own.onWayTag' : 'sos.own.receivedTag')}
              icon={isOnWay ? 'directions-run' : 'done'}
              variant={isOnWay ? 'success' : 'neutral'}
            />
          }
        />
      ))}
    </Panel>
  );
};

export default ReceiverList;
