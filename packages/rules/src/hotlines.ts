/** In the order shown: what is needed most often comes first. */
export const HOTLINE_GROUPS = [
  'police_scam',
  'emotional',
  'emergency',
  'family',
  'government',
  'utilities',
] as const;

export type Hotline = {
  group: (typeof HOTLINE_GROUPS)[number];
  number: string;
  dial: string;
  action: 'call' | 'sms';
  /** Absent where the hours are not known. */
  hours?: 'always' | 'weekdays';
  source: string;
};

// Compiled on 2027-01-06 from archived pages; none was dialled. Names are in the locales.
const LISTED = {
  'emergency-999': {
    group: 'emergency',
    number: '999',
    dial: '999',
    action: 'call',
    hours: 'always',
    source: 'https://twdc.police.gov.hk/ppp_en/01_about_us/pp_operation.html',
  },
  'emergency-sms-992': {
    group: 'emergency',
    number: '992',
    dial: '992',
    action: 'sms',
    source: 'https://www.info.gov.hk/gia/general/202307/12/P2023071200289.htm',
  },
  'emergency-112': {
    group: 'emergency',
    number: '112',
    dial: '112',
    action: 'call',
    source: 'https://www.info.gov.hk/gia/general/200702/20/P200702170160.htm',
  },
  'st-john': {
    group: 'emergency',
    number: '1878 000',
    dial: '1878000',
    action: 'call',
    hours: 'always',
    source:
      'https://www.healthymatters.com.hk/zh/hong-kong-ambulance-services/',
  },
  'anti-scam': {
    group: 'police_scam',
    number: '18222',
    dial: '18222',
    action: 'call',
    hours: 'always',
    source: 'https://www.adcc.gov.hk/en-hk/about-us.html',
  },
  'police-hotline': {
    group: 'police_scam',
    number: '2527 7177',
    dial: '25277177',
    action: 'call',
    source: 'https://twdc.police.gov.hk/ppp_en/01_about_us/pp_operation.html',
  },
  'mental-health-18111': {
    group: 'emotional',
    number: '18111',
    dial: '18111',
    action: 'call',
    hours: 'always',
    source: 'https://news.gov.hk/eng/2023/12/20231227/20231227_162155_701.html',
  },
  samaritans: {
    group: 'emotional',
    number: '2896 0000',
    dial: '28960000',
    action: 'call',
    hours: 'always',
    source: 'http://samaritans.org.hk/',
  },
  'samaritan-befrienders': {
    group: 'emotional',
    number: '2389 2222',
    dial: '23892222',
    action: 'call',
    hours: 'always',
    source: 'https://csrp.hku.hk/getting-help/',
  },
  'suicide-prevention-services': {
    group: 'emotional',
    number: '2382 0000',
    dial: '23820000',
    action: 'call',
    hours: 'always',
    source: 'https://csrp.hku.hk/getting-help/',
  },
  'ha-mental-health-direct': {
    group: 'emotional',
    number: '2466 7350',
    dial: '24667350',
    action: 'call',
    hours: 'always',
    source:
      'https://www.mind.org.hk/mental-health-a-to-z/how-can-i-help-someone-else-seek-help/what-can-i-do-if-its-an-emergency/',
  },
  swd: {
    group: 'family',
    number: '2343 2255',
    dial: '23432255',
    action: 'call',
    hours: 'always',
    source: 'https://www.info.gov.hk/gia/general/202306/05/P2023060500553.htm',
  },
  'caritas-family-crisis': {
    group: 'family',
    number: '18288',
    dial: '18288',
    action: 'call',
    hours: 'always',
    source: 'https://familycouncil.gov.hk/en/support/support_health.html',
  },
  cease: {
    group: 'family',
    number: '18281',
    dial: '18281',
    action: 'call',
    hours: 'always',
    source:
      'http://www.tungwahcsd.org/en/our-services/youth-and-family-services/family-and-child-welfare-services/CEASE/introduction;category/9',
  },
  'harmony-house': {
    group: 'family',
    number: '2522 0434',
    dial: '25220434',
    action: 'call',
    hours: 'always',
    source: 'https://www.harmonyhousehk.org/eng/shelter-for-women-and-children',
  },
  rainlily: {
    group: 'family',
    number: '2375 5322',
    dial: '23755322',
    action: 'call',
    source: 'https://rainlily.org.hk/eng/helpinfo',
  },
  'carer-support': {
    group: 'family',
    number: '182 183',
    dial: '182183',
    action: 'call',
    hours: 'always',
    source: 'https://www.swd.gov.hk/en/pubsvc/rehab/cat_supportcom/scpd/dhcs/',
  },
  'gov-1823': {
    group: 'government',
    number: '1823',
    dial: '1823',
    action: 'call',
    hours: 'always',
    source: 'https://www.1823.gov.hk/en/about-us',
  },
  labour: {
    group: 'government',
    number: '2717 1771',
    dial: '27171771',
    action: 'call',
    hours: 'always',
    source: 'https://www.labour.gov.hk/eng/tele/content.htm',
  },
  'immd-1868': {
    group: 'government',
    number: '(852) 1868',
    dial: '+8521868',
    action: 'call',
    hours: 'always',
    source: 'https://immd.gov.hk/hkt/press/press-releases/20230403.html',
  },
  'consumer-council': {
    group: 'government',
    number: '2929 2222',
    dial: '29292222',
    action: 'call',
    hours: 'weekdays',
    source:
      'https://www.consumer.org.hk/tc/complaints-and-services/complaint-and-enquiry-channels',
  },
  clp: {
    group: 'utilities',
    number: '2728 8333',
    dial: '27288333',
    action: 'call',
    hours: 'always',
    source:
      'https://www.clp.com.hk/en/help-support/power-outages-voltage-dips/preparing-dealing',
  },
  'hk-electric': {
    group: 'utilities',
    number: '2555 4999',
    dial: '25554999',
    action: 'call',
    hours: 'always',
    source: 'https://hd.stheadline.com/ncov/news-detail.php?r=1331459&y=2020',
  },
  'hk-electric-en': {
    group: 'utilities',
    number: '2555 4000',
    dial: '25554000',
    action: 'call',
    hours: 'always',
    source:
      'https://www.expatwoman.com/hong-kong/guide/connecting-and-paying-utilities-including-gas-electric-water',
  },
} satisfies Record<string, Hotline>;

export type HotlineId = keyof typeof LISTED;
export const HOTLINES: Record<HotlineId, Hotline> = LISTED;
export const HOTLINE_IDS = Object.keys(LISTED) as HotlineId[];
