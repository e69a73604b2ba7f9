import { getCalendars, getLocales } from 'expo-localization';

export const locale = {
  getLanguageCodes: () => getLocales().map(({ languageCode }) => languageCode),
  getTimeZone: () => getCalendars()[0].timeZone,
};
