/**
 * Makes `other` known to `phone`, as if they had met before the scenario. The
 * app offers chat, mute and block only for people it has seen.
 */
export const introducePeer = async (phone, other) => {
  const {peers} = phone.runtime.context;
  if (!peers.getPeer(other.id)) {
    const {id, name, color} = other.getState().profile;
    const {publicKey} = other.runtime.context.identity;
    await peers.recordPeer({id, name, color, publicKey});
  }
};
