// Each idea is free, takes minutes, and presses no contact on anyone.

/** `words` are the words in a value's name that make a theme fit it. */
type Theme = { words: string[]; ideas: string[] };

export const THEMES: Theme[] = [
  {
    words: ['kindness', 'kind', 'compassion', 'generosity', 'caring'],
    ideas: [
      'Thank someone for one exact thing they did',
      'Leave a shared place a little better than I found it',
      'Write a few good words about something that helped me',
      'Do one small job tonight that tomorrow’s me will be glad of',
      'Let someone else go first',
      'Pass on a compliment that I would usually only think',
    ],
  },
  {
    words: ['family'],
    ideas: [
      'Send a memory or a photo to someone I’m glad to call family',
      'Make or eat something that tastes of a good time at home',
      'Write down one family habit I want to keep, and one I don’t',
      'Give ten unhurried minutes to someone who feels like family',
      'Write down a family story that I don’t want to lose',
      'List who counts as family to me now, related or not',
    ],
  },
  {
    words: ['health', 'healthy', 'wellbeing', 'fitness'],
    ideas: [
      'Book, or look up, the appointment I’ve been putting off',
      'Move for five minutes in a way my body allows',
      'Put a drink of water where I spend the most time',
      'Write down one question to ask at my next appointment',
      'Get a few minutes of daylight before noon',
      'Fix one thing that makes sitting or lying uncomfortable',
    ],
  },
  {
    words: ['friendship', 'friends', 'friend', 'connection'],
    ideas: [
      'Send a “this made me think of you” that needs no reply',
      'Answer one waiting message that I want to answer, in one line',
      'Look up one group, nearby or online, for something I like',
      'Suggest a day and time to someone who is easy to be with',
      'Say a little more than hello to a familiar face',
      'Ask someone how a thing they mentioned turned out',
    ],
  },
  {
    words: ['honesty', 'honest', 'truth', 'integrity', 'authenticity'],
    ideas: [
      'Write one true sentence that nobody else will read',
      'Give a real answer to “How are you?”, where it feels safe',
      'Say “let me think about it” in place of a yes I don’t mean',
      'Say “I don’t know” once, when I don’t',
      'Name what I’d prefer, the next time I’m asked',
      'Note one time I said “it’s fine”, and what I meant',
    ],
  },
  {
    words: ['rest', 'calm', 'peace', 'sleep', 'balance'],
    ideas: [
      'Stop for ten minutes before I’m worn out, on one day',
      'Cross one thing off this week’s list without doing it',
      'Have a cup of something warm with nothing else going on',
      'Silence my alerts for half an hour',
      'Keep one evening, or one hour of it, free of jobs',
      'Make the place where I rest a little more comfortable',
    ],
  },
  {
    words: ['creativity', 'creative', 'art', 'writing', 'music'],
    ideas: [
      'Make something badly for ten minutes, and show nobody',
      'Leave what I make things with out where I’ll find it',
      'Describe one thing from my day in exactly six words',
      'Collect three colours, sounds or phrases that I like',
      'Open an unfinished piece and change one detail',
      'Copy a small part of something I admire, to see how it works',
    ],
  },
  {
    words: ['learning', 'curiosity', 'growth', 'knowledge', 'reading'],
    ideas: [
      'Look up one thing I’ve been wondering about',
      'Read or listen to two pages of something I chose',
      'Learn five words of a language I like the sound of',
      'Ask someone how they do a thing they’re good at',
      'Explain something I’ve learned, in three sentences',
      'Find out how one everyday object works',
    ],
  },
  {
    words: ['nature', 'outdoors', 'garden', 'gardening', 'wildlife'],
    ideas: [
      'Spend five minutes with the weather, outside or at a window',
      'Learn the name of one plant or bird that lives near me',
      'Catch one sunrise, sunset or moon',
      'Check on the same tree or plant twice, and spot a change',
      'Plant a pip or a seed in whatever I have',
      'Find something growing where nobody planted it',
    ],
  },
  {
    words: ['courage', 'brave', 'bravery', 'confidence', 'adventure'],
    ideas: [
      'Open one letter or message about a job I’ve been avoiding',
      'Ask one question that I’d usually keep to myself',
      'Do the first two minutes of something safe that makes me nervous',
      'Try one small thing that I might be bad at',
      'Write down a time I was scared and went ahead',
      'Give my opinion on something small, in safe company',
    ],
  },
  {
    words: ['fairness', 'fair', 'justice', 'equality'],
    ideas: [
      'Give credit to someone whose work goes unnoticed',
      'Read one account by someone affected by an issue I care about',
      'Find one rule I hold only myself to, and write it down',
      'Look up my rights on something that has been bothering me',
      'Make room for someone who hasn’t had a turn',
      'Give ten minutes to a cause I believe in',
    ],
  },
  {
    words: ['play', 'fun', 'joy', 'humour', 'humor'],
    ideas: [
      'Spend ten minutes on a game or puzzle, for no reason',
      'Go back to something that always makes me laugh',
      'Turn one dull job into a game with silly rules',
      'Try five minutes of something I liked when I was small',
      'Invent a life story for the next animal I come across',
      'Build something out of whatever is within reach',
    ],
  },
  {
    words: ['independence', 'independent', 'freedom', 'autonomy'],
    ideas: [
      'Make one small choice without checking it with anyone',
      'Spend twenty minutes exactly as I like',
      'Learn the first part of a task I’d like to do for myself',
      'Ask for help in the way that I want it given',
      'Put my important papers or passwords in one safe place',
      'Change one routine to suit me better',
    ],
  },
  {
    words: ['community', 'belonging', 'volunteering', 'service'],
    ideas: [
      'Find one free thing that is on near me, or online',
      'Learn the name of someone I often come across',
      'Answer a stranger’s question about something I know',
      'Pass on one thing that I no longer need',
      'Spend a little time in a library, park or other shared place',
      'Thank someone who keeps a local thing running',
    ],
  },
  {
    words: ['faith', 'spirituality', 'prayer', 'religion'],
    ideas: [
      'Keep five minutes for prayer or stillness, on one day',
      'Go back to a passage or a song that has steadied me',
      'Put a reminder of what I believe where I’ll find it each day',
      'Join a gathering, in person or from where I am',
      'Write down one doubt and one thing I trust',
      'Give thanks before one ordinary thing',
    ],
  },
];

/** For a value in the member's own words that fits no theme. */
export function ideasForAnyValue(label: string): string[] {
  return [
    `Pick a day, and give ten minutes of it to “${label}”`,
    `Recall when “${label}” last felt close, and repeat one part of that`,
    `Get one thing ready that would make “${label}” easier`,
    `Write down what “${label}” would look like on a tired day`,
    `Notice one way that “${label}” is already in my week`,
    `Do the first two minutes of something for “${label}”`,
  ];
}
