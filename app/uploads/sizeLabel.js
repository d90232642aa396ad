import { t } from '../../src/i18n';

/** A size in MB, rounded up so that something left never reads as nothing. */
export function sizeLabel(bytes, locale) {
  const megabytes = bytes < 1e7 ? Math.ceil(bytes / 1e5) / 10 : Math.ceil(bytes / 1e6);
  return t('uploads.size', { size: megabytes.toLocaleString(locale) });
}
