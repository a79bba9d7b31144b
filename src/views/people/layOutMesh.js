const MIN_RING_COUNT = 3;
const INNER_RING_RADIUS_DP = 52;
const EDGE_MARGIN_DP = 22;
const MIN_NODE_RADIUS_DP = 2.5;
const MAX_NODE_RADIUS_DP = 16;
const MAX_ARC_HEIGHT_RATIO = 0.85;
const SINGLE_NODE_OFFSET_RATIO = 0.3;

/** Each direct peer with everyone behind it, in depth-first order. */
const listBranches = peers => {
  const peersById = new Map(peers.map(peer => [peer.id, peer]));
  const hasParent = peer => peersById.get(peer.parentId)?.hops < peer.hops;
  const descendants = peers.filter(hasParent);
  const listBranch = root => [
    root,
    ...descendants
      .filter(peer => peer.parentId === root.id)
      .flatMap(listBranch),
  ];
  return peers.filter(peer => !hasParent(peer)).map(listBranch);
};

/** Gives each branch, largest first, to the side that holds fewer people. */
const splitIntoSides = branches => {
  const sides = [[], []];
  [...branches]
    .sort((first, second) => second.length - first.length)
    .forEach(branch =>
      sides[sides[0].length <= sides[1].length ? 0 : 1].push(...branch),
    );
  return sides;
};

const getRingRadii = (peers, width) => {
  const ringCount = Math.max(
    MIN_RING_COUNT,
    ...peers.map(peer => peer.hops + 1),
  );
  const ringGap =
    (width / 2 - EDGE_MARGIN_DP - INNER_RING_RADIUS_DP) / (ringCount - 1);
  return Array.from(
    {length: ringCount},
    (_, hops) => INNER_RING_RADIUS_DP + hops * ringGap,
  );
};

// From -1 (top) to 1 (bottom). Single nodes alternate, so a chain zigzags.
const getArcOffset = (index, nodeCount, hops) =>
  nodeCount === 1
    ? SINGLE_NODE_OFFSET_RATIO * (hops % 2 === 0 ? -1 : 1)
    : (2 * index + 1) / nodeCount - 1;

const layOutArc = ({arcPeers, ringRadii, hops, sideSign, height}) => {
  const ringRadius = ringRadii[hops];
  const halfHeight = Math.min(
    ringRadius * MAX_ARC_HEIGHT_RATIO,
    height / 2 - EDGE_MARGIN_DP,
  );
  const ringGap = ringRadii[1] - ringRadii[0];
  const radius = Math.max(
    MIN_NODE_RADIUS_DP,
    Math.min(MAX_NODE_RADIUS_DP, ringGap / 2, halfHeight / arcPeers.length),
  );
  return arcPeers.map((peer, index) => {
    const y = halfHeight * getArcOffset(index, arcPeers.length, hops);
    return {peer, radius, y, x: sideSign * Math.sqrt(ringRadius ** 2 - y ** 2)};
  });
};

/**
 * Places `peers` on one ring per hop count, around this phone at (0, 0). Nodes
 * shrink as a ring fills. `parent` is the node that relays to a node, if shown.
 * @returns {{ringRadii: number[], nodes: {peer, x, y, radius, parent}[]}}
 */
export const layOutMesh = (peers, {width, height}) => {
  const ringRadii = getRingRadii(peers, width);
  const nodes = splitIntoSides(listBranches(peers)).flatMap(
    (sidePeers, sideIndex) =>
      ringRadii.flatMap((_, hops) =>
        layOutArc({
          arcPeers: sidePeers.filter(peer => peer.hops === hops),
          sideSign: sideIndex === 0 ? 1 : -1,
          ringRadii,
          hops,
          height,
        }),
      ),
  );
  const nodesById = new Map(nodes.map(node => [node.peer.id, node]));
  return {
    ringRadii,
    nodes: nodes.map(node => ({
      ...node,
      parent: nodesById.get(node.peer.parentId) ?? null,
    })),
  };
};
