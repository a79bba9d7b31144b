import {createChain} from '../../support/createTestNetwork';
import {renderPhones} from '../../support/renderPhones';

/** Links Rin to Aiko and to `otherNames`, and renders only Rin's phone. */
export const renderRin = async ({
  otherNames = [],
  prepare,
  ...options
} = {}) => {
  const {network, phones} = await createChain([
    {name: 'Rin', ...options},
    'Aiko',
    ...otherNames,
  ]);
  const [rin, aiko] = phones;
  await prepare?.({network, rin, aiko});
  const {screens, ...helpers} = await renderPhones({network, phones: [rin]});
  return {...screens[0], ...helpers, network, rin, aiko};
};

/** Like `renderRin`, with the chat with Aiko open. */
export const renderDirectChat = async options => {
  const app = await renderRin(options);
  await app.openRoute('DirectChat', {peerId: app.aiko.id});
  return app;
};

export const submitText = async (screen, text, fieldLabel = 'Message') => {
  await screen.typeText(fieldLabel, text);
  await screen.pressControl('Send');
};

export const openMessageMenu = (screen, text) =>
  screen.fireOn(screen.getByText(text), 'longPress');

export const chooseChatAction = async (screen, name) => {
  await screen.pressControl('More options');
  await screen.pressControl(name);
};

export const getFieldText = (screen, fieldLabel = 'Message') =>
  screen.getByLabelText(fieldLabel).props.value;
