import { shareText } from '../../lib/share';
import { t } from '../../src/i18n';
import { toast } from '../../src/shared/feedback/feedback';

/** Opens the share sheet on a message. A browser copies it instead, and says so. */
export async function passOn(message) {
  if ((await shareText(message)) === 'copied') toast(t('team.copied'));
}
