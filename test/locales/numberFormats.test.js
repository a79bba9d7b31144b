import {createI18n} from '../../src/locales/createI18n';

afterEach(() => jest.restoreAllMocks());

test('keeps one number format however many values it shows', () => {
  const {t} = createI18n();
  const createFormat = jest.spyOn(Intl, 'NumberFormat');

  for (const count of [2, 3, 4]) {
    t('messages.unreadTitle', {name: 'Ana', count});
  }

  expect(createFormat).toHaveBeenCalledTimes(1);
});

test('formats a plain number and a percentage separately', () => {
  const {t} = createI18n();

  expect(t('messages.unreadTitle', {name: 'Ana', count: 1200})).toBe(
    'Ana (1,200 messages)',
  );
  expect(t('common.battery', {level: 0.2})).toContain('20%');
});
