import {createPeerAction} from './createPeerAction';

export default createPeerAction({blocked: true});
