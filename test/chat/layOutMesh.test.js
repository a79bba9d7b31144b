import fc from 'fast-check';

import {layOutMesh} from '../../src/views/people/layOutMesh';

const SIZE = {width: 288, height: 200};
const MAX_HOPS = 6;
const MAX_LINK_COUNT = 4;

/** Attaches each peer to this phone or to an earlier peer with a free link. */
const createTree = choices => {
  const peers = [];
  choices.forEach((choice, index) => {
    const parents = [{id: null, hops: -1}, ...peers].filter(
      ({id, hops}) =>
        hops < MAX_HOPS &&
        peers.filter(peer => peer.parentId === id).length < MAX_LINK_COUNT,
    );
    const parent = parents[choice % parents.length];
    peers.push({
      id: `peer-${index}`,
      parentId: parent.id,
      hops: parent.hops + 1,
    });
  });
  return peers;
};

const checkTrees = (maxPeerCount, checkLayout) =>
  fc.assert(
    fc.property(
      fc.array(fc.nat(), {maxLength: maxPeerCount, size: 'max'}),
      choices =>
        checkLayout(layOutMesh(createTree(choices), SIZE), choices.length),
    ),
    {seed: 1, numRuns: 30},
  );

test('places every peer on the ring of its hop count', () => {
  checkTrees(100, ({nodes, ringRadii}, peerCount) => {
    expect(nodes).toHaveLength(peerCount);
    nodes.forEach(({peer, x, y}) =>
      expect(Math.hypot(x, y)).toBeCloseTo(ringRadii[peer.hops]),
    );
  });
});

test('keeps 100 peers inside the diagram', () => {
  checkTrees(100, ({nodes}) => {
    nodes.forEach(({x, y, radius}) => {
      expect(Math.abs(x) + radius).toBeLessThanOrEqual(SIZE.width / 2);
      expect(Math.abs(y) + radius).toBeLessThanOrEqual(SIZE.height / 2);
    });
  });
});

test('draws up to 30 peers without overlap', () => {
  checkTrees(30, ({nodes}) => {
    const gaps = nodes.flatMap((node, index) =>
      nodes
        .slice(index + 1)
        .map(
          other =>
            Math.hypot(node.x - other.x, node.y - other.y) -
            node.radius -
            other.radius,
        ),
    );
    expect(Math.min(...gaps)).toBeGreaterThan(-0.01);
  });
});

test('shows a peer whose relay is not listed', () => {
  const {nodes} = layOutMesh([{id: 'far', parentId: 'blocked', hops: 2}], SIZE);

  expect(nodes).toMatchObject([{peer: {id: 'far'}, parent: null}]);
});
