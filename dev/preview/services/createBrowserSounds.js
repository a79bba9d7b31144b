const SOUND_URLS = import.meta.glob('../../../src/assets/res/raw/*.wav', {
  eager: true,
  query: '?url',
  import: 'default',
});
// Several phones can sound at once, right next to the listener.
const VOLUME = 0.3;

const createAudio = name =>
  Object.assign(
    new Audio(SOUND_URLS[`../../../src/assets/res/raw/${name}.wav`]),
    {volume: VOLUME},
  );

/** The `sounds` service. A browser stays silent until the first click. */
export const createBrowserSounds = () => {
  const alarm = Object.assign(createAudio('sos_alarm'), {loop: true});
  const stopAlarm = async () => alarm.pause();
  return {
    playSound: name =>
      new Promise(resolve => {
        const audio = createAudio(name);
        audio.onended = resolve;
        audio.play().catch(resolve);
      }),
    startAlarm: () => alarm.play(),
    stopAlarm,
    handleProcessDeath: stopAlarm,
  };
};
