import {createMeshChain} from './support/createMeshNetwork';

test('delivers a direct packet across a relay', async () => {
  const {nodes, advanceTime} = await createMeshChain(3);
  const [sender, , recipient] = nodes;

  sender.sendText('hello', recipient);
  await advanceTime(500);

  expect(nodes.flatMap(n => n.errors)).toEqual([]);
  expect(recipient.getTexts()).toEqual(['hello']);
});
