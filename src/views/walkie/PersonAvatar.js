import Avatar from '../kit/Avatar';
import {usePerson} from './usePerson';

const PersonAvatar = ({personId, size}) => {
  const {name, color} = usePerson(personId);
  return <Avatar name={name} color={color} size={size} />;
};

export default PersonAvatar;
