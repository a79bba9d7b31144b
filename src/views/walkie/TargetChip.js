import Chip from '../kit/Chip';
import PersonAvatar from './PersonAvatar';
import {usePerson} from './usePerson';

const TargetChip = ({peerId, ...chipProps}) => (
  <Chip
    label={usePerson(peerId).label}
    leading={<PersonAvatar personId={peerId} size={28} />}
    {...chipProps}
  />
);

export default TargetChip;
