import type { Framework } from '@self-care/domain/content/moduleSchema';

type Description = { badge: string; name: string; gist: string; pale: string; deep: string };

export const FRAMEWORKS: Record<Framework, Description> = {
  CBT: {
    badge: 'CBT',
    name: 'Cognitive behavioural therapy',
    gist: 'Testing thoughts, changing habits',
    pale: '#DDE8F5',
    deep: '#24466B',
  },
  DBT: {
    badge: 'DBT',
    name: 'Dialectical behaviour therapy',
    gist: 'Skills for strong feelings',
    pale: '#D7EBE5',
    deep: '#1B5047',
  },
  ACT: {
    badge: 'ACT',
    name: 'Acceptance and commitment therapy',
    gist: 'Making room, doing what matters',
    pale: '#F5E6C0',
    deep: '#5E430A',
  },
  PSYCHODYNAMIC: {
    badge: 'Psychodynamic',
    name: 'Psychodynamic therapy',
    gist: 'The patterns underneath',
    pale: '#E9E0F3',
    deep: '#4F3772',
  },
  IPT: {
    badge: 'IPT',
    name: 'Interpersonal therapy',
    gist: 'What happens between people',
    pale: '#F6DFE0',
    deep: '#74303F',
  },
};
