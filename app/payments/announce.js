import { haptics } from '../../lib/haptics';
import { t } from '../../src/i18n';
import { toast } from '../../src/shared/feedback/feedback';

/** Says that money moved, to the eye and to a gloved hand. */
export function announce(key, values) {
  haptics.success();
  toast(t(`payments.${key}`, values));
}
