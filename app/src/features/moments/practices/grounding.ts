import type { Moment } from '../moment';

export const groundingForHelp: Moment = {
  id: 'here-in-this-room',
  category: 'grounding',
  title: 'Here, in this room',
  seconds: 120,
  steps: [
    'Stay as you are, with your eyes open. You can stop whenever you like.',
    'Find whatever is holding you up: the floor, a chair, a bed. Let it take your weight.',
    'Rest a hand on something near you. Is it warm or cool? Rough or smooth?',
    'Pick out three ordinary things around you. Name each one, slowly.',
    'Listen for the furthest sound you can find, and then the nearest.',
    'Say where you are and what day it is. This minute is the only one you have to get through.',
  ],
};
