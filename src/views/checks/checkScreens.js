import ConnectionCheckScreen from './ConnectionCheckScreen';
import PermissionRationaleScreen from './PermissionRationaleScreen';

const checkScreens = {
  ConnectionCheck: ConnectionCheckScreen,
  PermissionRationale: PermissionRationaleScreen,
};

export default checkScreens;
