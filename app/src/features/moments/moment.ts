export type Moment = {
  id: string;
  category: 'grounding' | 'defusion' | 'selfCompassion';
  title: string;
  seconds: number;
  steps: string[];
};
