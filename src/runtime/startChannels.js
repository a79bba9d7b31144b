import {derivePassHash, getChannelId} from '../crypto/channelKeys';
import {channelsChanged} from '../redux/connectionSlice';
import {readChannels, writeChannels} from '../storage/channelStorage';

const DEFAULT_CHANNEL = {number: 1, passphrase: null};
const MAX_CHANNEL_COUNT = 7;

/** Holds the current and recent channels with their cached `passHash`. */
export const startChannels = async ({services: {crypto, keychain}, store}) => {
  let channels = [];

  const addId = channel => ({
    ...channel,
    id: getChannelId(crypto, channel.number, channel.passHash),
  });

  const setChannels = nextChannels => {
    channels = nextChannels;
    store.dispatch(
      channelsChanged(
        channels.map(({id, number, passphrase}) => ({id, number, passphrase})),
      ),
    );
  };

  const saveChannels = async nextChannels => {
    await writeChannels(keychain, nextChannels);
    setChannels(nextChannels);
  };

  const resolveChannel = async ({number, passphrase}) =>
    channels.find(
      known => known.number === number && known.passphrase === passphrase,
    ) ??
    addId({
      number,
      passphrase,
      passHash: await derivePassHash(crypto, {number, passphrase}),
    });

  const storedChannels = (await readChannels(keychain)).map(addId);
  setChannels(
    storedChannels.length > 0
      ? storedChannels
      : [await resolveChannel(DEFAULT_CHANNEL)],
  );

  return {
    getCurrent: () => channels[0],
    resolveChannel,
    selectChannel: channel =>
      saveChannels(
        [channel, ...channels.filter(({id}) => id !== channel.id)].slice(
          0,
          MAX_CHANNEL_COUNT,
        ),
      ),
    removeRecentChannel: channelId =>
      saveChannels(
        channels.filter(({id}, index) => index === 0 || id !== channelId),
      ),
  };
};
