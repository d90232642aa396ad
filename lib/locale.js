import { getLocales } from 'expo-localization';

const [preferred] = getLocales();

export const locale = preferred.languageTag;
export const localCurrency = preferred.currencyCode;
