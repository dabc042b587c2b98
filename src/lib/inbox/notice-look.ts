import type { NoticeType } from '@hk-life-q/rules';
import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Reply from 'lucide-react-native/icons/reply';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserCheck from 'lucide-react-native/icons/user-check';

import type { Tone } from '@/lib/theme/palette';

export const NOTICE_LOOK: Record<NoticeType, { icon: LucideIcon; tone: Tone }> =
  {
    new_answer: { icon: MessageCircle, tone: 'blue' },
    best_answer: { icon: Award, tone: 'green' },
    follow_up: { icon: Reply, tone: 'teal' },
    writer_update: { icon: UserCheck, tone: 'purple' },
    report_result: { icon: ShieldCheck, tone: 'orange' },
  };
