import {useTranslation} from 'react-i18next';

import Icon from '../kit/Icon';
import ListRow from '../kit/ListRow';
import {formatHops} from './formatHops';
import PersonAvatar from './PersonAvatar';
import {usePerson} from './usePerson';

const TargetRow = ({peer, isSelected, onPress}) => {
  const {t} = useTranslation();
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      leading={<PersonAvatar personId={peer.id} size={40} />}
      title={usePerson(peer.id).label}
      subtitle={formatHops(t, peer.hops)}
      trailing={isSelected ? <Icon name="check" tone="accent" /> : null}
      onPress={onPress}
    />
  );
};

export default TargetRow;
