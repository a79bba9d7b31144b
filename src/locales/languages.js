const createLanguage = (tag, name, isRightToLeft = false) => ({
  tag,
  name,
  isRightToLeft,
});

/** The supported languages, each with its name in that language. */
export const LANGUAGES = [
  createLanguage('en', 'English'),
  createLanguage('am', 'አማርኛ'),
  createLanguage('ar', 'العربية', true),
  createLanguage('bn', 'বাংলা'),
  createLanguage('cs', 'Čeština'),
  createLanguage('de', 'Deutsch'),
  createLanguage('el', 'Ελληνικά'),
  createLanguage('es', 'Español'),
  createLanguage('fa', 'فارسی', true),
  createLanguage('fil', 'Filipino'),
  createLanguage('fr', 'Français'),
  createLanguage('gu', 'ગુજરાતી'),
  createLanguage('ha', 'Hausa'),
  createLanguage('he', 'עברית', true),
  createLanguage('hi', 'हिन्दी'),
  createLanguage('hu', 'Magyar'),
  createLanguage('id', 'Bahasa Indonesia'),
  createLanguage('it', 'Italiano'),
  createLanguage('ja', '日本語'),
  createLanguage('kn', 'ಕನ್ನಡ'),
  createLanguage('ko', '한국어'),
  createLanguage('ml', 'മലയാളം'),
  createLanguage('mr', 'मराठी'),
  createLanguage('ms', 'Bahasa Melayu'),
  createLanguage('nl', 'Nederlands'),
  createLanguage('pa', 'ਪੰਜਾਬੀ'),
  createLanguage('pl', 'Polski'),
  createLanguage('pt', 'Português'),
  createLanguage('ro', 'Română'),
  createLanguage('ru', 'Русский'),
  createLanguage('sw', 'Kiswahili'),
  createLanguage('ta', 'தமிழ்'),
  createLanguage('te', 'తెలుగు'),
  createLanguage('th', 'ไทย'),
  createLanguage('tr', 'Türkçe'),
  createLanguage('uk', 'Українська'),
  createLanguage('ur', 'اردو', true),
  createLanguage('vi', 'Tiếng Việt'),
  createLanguage('zh-Hans', '简体中文'),
  createLanguage('zh-Hant', '繁體中文'),
];

const DEFAULT_TAG = 'en';
// Android still reports the withdrawn ISO 639 codes on some versions.
const TAG_ALIASES = {in: 'id', iw: 'he', tl: 'fil'};
const TRADITIONAL_CHINESE_SUBTAGS = ['Hant', 'HK', 'MO', 'TW'];

export const getLanguage = tag =>
  LANGUAGES.find(language => language.tag === tag);

const getSupportedTag = systemTag => {
  const [code, ...subtags] = systemTag.split('-');
  if (code === 'zh') {
    return TRADITIONAL_CHINESE_SUBTAGS.includes(subtags[0])
      ? 'zh-Hant'
      : 'zh-Hans';
  }
  return TAG_ALIASES[code] ?? code;
};

/** Returns the first supported language among the BCP 47 `preferredTags`. */
export const chooseLanguage = preferredTags =>
  getLanguage(
    preferredTags.map(getSupportedTag).find(getLanguage) ?? DEFAULT_TAG,
  );
