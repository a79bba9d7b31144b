/** Invented apps, for the preview and the screenshots. */
export const SAMPLE_SISTER_APPS = [
  {
    name: 'Trailhead',
    description: 'Offline checklists for any hike',
    url: 'https://example.com/trailhead',
  },
  {
    name: 'Lantern',
    description: 'A flashlight that signals in Morse code',
    url: 'https://example.com/lantern',
  },
  {
    name: 'Pantry',
    description: 'Keep your emergency supplies in date',
    url: 'https://example.com/pantry',
  },
];
