export const EXAMPLE_APPS = [
  { name: 'Clips', category: 'Entertainment' },
  { name: 'Streams', category: 'Entertainment' },
  { name: 'Feed', category: 'Social' },
  { name: 'Chatter', category: 'Social' },
  { name: 'Puzzles', category: 'Games' },
  { name: 'Headlines', category: 'News' },
];

export const EXAMPLE_CATEGORIES = [...new Set(EXAMPLE_APPS.map(({ category }) => category))];
