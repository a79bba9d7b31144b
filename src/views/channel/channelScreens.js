import InviteScreen from './InviteScreen';
import ScanInviteScreen from './ScanInviteScreen';

const channelScreens = {Invite: InviteScreen, ScanInvite: ScanInviteScreen};

export default channelScreens;
