import {chooseLanguage} from '../locales/languages';
import {watchState} from './watchState';

const NOTIFICATION_KINDS = ['ongoing', 'message', 'alert', 'sos'];

/** Keeps i18next and Android on the chosen language, or else the system's. */
export const startLanguage = async ({services, store, i18n, logger}) => {
  const {system, notifier} = services;
  let appliedTag = null;
  let languageChange = null;

  const applyLanguage = async ({tag, isRightToLeft}) => {
    await i18n.changeLanguage(tag);
    const channelNames = NOTIFICATION_KINDS.map(kind => [
      kind,
      i18n.t(`notifications.channels.${kind}`),
    ]);
    await notifier.configureChannels(Object.fromEntries(channelNames));
    if (system.setLanguage(tag, isRightToLeft)) {
      system.restartApp();
    }
  };

  const updateLanguage = () => {
    const chosenTag = store.getState().settings.language;
    const language = chooseLanguage(
      chosenTag ? [chosenTag] : system.getLanguageTags(),
    );
    if (language.tag !== appliedTag) {
      appliedTag = language.tag;
      languageChange = applyLanguage(language).catch(
        logger.logErrorIn('language'),
      );
    }
  };

  watchState(store, state => state.settings.language, updateLanguage);
  system.on('foregroundChanged', updateLanguage);
  await languageChange;
};
