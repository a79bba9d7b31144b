import {createPeerAction} from './createPeerAction';

export default createPeerAction({muted: true});
