import { getErrorCode } from '@/api/errors';
import { i18n } from '@/i18n';
import { showNotice } from '@/stores/notices';

/** Reports a failed request that has no field or button beside which to show `error`. */
export function showErrorNotice(error: unknown): void {
  showNotice('error', i18n.t(`errors.${getErrorCode(error)}`));
}
