import type {ReportReason} from '@samewhere/contract';
import type {IconName} from '../../theme';

export const REPORT_REASONS: Record<
  ReportReason,
  {label: string; description: string; icon: IconName}
> = {
  spam: {
    label: 'Spam',
    description: 'Ads, scams or requests for money',
    icon: 'bullhorn-outline',
  },
  harassment: {
    label: 'Harassment',
    description: 'Bullying, threats or hate',
    icon: 'account-alert-outline',
  },
  inappropriate: {
    label: 'Inappropriate',
    description: 'Sexual, violent or involving a minor',
    icon: 'eye-off-outline',
  },
  fake: {
    label: 'Fake',
    description: 'Impersonation or misleading details',
    icon: 'incognito',
  },
  other: {
    label: 'Something else',
    description: 'Tell us what happened',
    icon: 'dots-horizontal',
  },
};
