import type { Category } from '@hk-life-q/rules';
import type { LucideIcon } from 'lucide-react-native';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import TramFront from 'lucide-react-native/icons/tram-front';
import Wallet from 'lucide-react-native/icons/wallet';

import type { Tone } from './palette';

export const CATEGORY_LOOK: Record<Category, { icon: LucideIcon; tone: Tone }> =
  {
    housing: { icon: House, tone: 'orange' },
    money_tax: { icon: Wallet, tone: 'amber' },
    health: { icon: Stethoscope, tone: 'green' },
    work: { icon: BriefcaseBusiness, tone: 'blue' },
    transport: { icon: TramFront, tone: 'teal' },
    relationships: { icon: HeartHandshake, tone: 'pink' },
    documents: { icon: IdCard, tone: 'indigo' },
    fraud: { icon: ShieldAlert, tone: 'purple' },
  };
