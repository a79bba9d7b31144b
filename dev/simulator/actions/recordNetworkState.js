export default {
  fields: {},
  startAction: ({simulation: {network, phones}}) => {
    const namesById = new Map(phones.map(({id, name}) => [id, name]));
    const getHopsByName = phone =>
      Object.fromEntries(
        phone.runtime.context.mesh
          .getReachablePeers()
          .map(({id, hops}) => [namesById.get(id), hops]),
      );
    const entry = {
      ...network.radio.getTotals(),
      peers: Object.fromEntries(
        phones.map(phone => [phone.name, getHopsByName(phone)]),
      ),
    };
    return () => entry;
  },
};
