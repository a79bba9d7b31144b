const SHOWN_HEX_LENGTH = 64;

const RelayLog = ({phone, phones}) => {
  const getLetter = id => phones.find(other => other.id === id)?.letter ?? '?';
  return (
    <div className="entries relay-log">
      {phone.relayedPackets.map(packet => (
        <div key={packet.key} className="entry">
          <b>
            {getLetter(packet.srcId)} → {getLetter(packet.dstId)} ·{' '}
            {packet.typeName} · {packet.byteCount} B
          </b>
          <code>{packet.payloadHex.slice(0, SHOWN_HEX_LENGTH)}</code>
        </div>
      ))}
      {phone.relayedPackets.length === 0 && (
        <p className="hint">
          Nothing yet. A direct message from A to C passes through B.
        </p>
      )}
    </div>
  );
};

export default RelayLog;
