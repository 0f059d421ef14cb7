import { nightMusic } from '../sound/music';
import { rain, waves, wind } from '../sound/soundscapes';
import type { Series, SleepSound } from './script';

export const sleep: Series<SleepSound> = {
  key: 'sounds-for-sleep',
  title: 'Sounds for sleep',
  topic: 'Soundscapes',
  description:
    'Rain, sea, wind and slow music, with no voice and no surprises. Set the sleep timer, and turn the screen over.',
  cover: 'moon',
  sessions: [
    {
      key: 'sleep-rain',
      title: 'Rain on the roof',
      topic: 'Soundscapes',
      description: 'Steady, soft rain, heard from somewhere dry. No thunder.',
      cover: 'rain',
      play: rain,
    },
    {
      key: 'sleep-waves',
      title: 'Slow tide',
      topic: 'Soundscapes',
      description: 'Long waves on a distant shore, about as slow as a sleeping breath.',
      cover: 'waves',
      play: waves,
    },
    {
      key: 'sleep-wind',
      title: 'Wind in the pines',
      topic: 'Soundscapes',
      description: 'A low night wind that rises and falls in the trees.',
      cover: 'pines',
      play: wind,
    },
    {
      key: 'sleep-music',
      title: 'Night lanterns',
      topic: 'Music',
      description: 'Warm, slow chords and a few soft notes that are in no hurry to arrive.',
      cover: 'notes',
      play: nightMusic,
    },
  ],
};
