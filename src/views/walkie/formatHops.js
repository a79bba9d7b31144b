export const formatHops = (t, hops) =>
  hops === 0 ? t('common.direct') : t('common.hopCount', {count: hops});
