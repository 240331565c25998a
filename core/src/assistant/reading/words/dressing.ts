import { once } from 'es-toolkit/function';

import type { Occasion, Weather } from '../../../schemas';
import type { Conditions } from '../../../wardrobe/stylist';

import { phrasesIn } from './cues';

const OCCASIONS: Record<Occasion, string> = {
  casual: `casual/casually, everyday, relaxed, comfortable, lazy, chill/chilling, brunch, lunch, coffee, errands, shops, park,
    picnic, pub, cinema, movies, walk, school, class, uni, college, travel/travelling/traveling, flight,
    holiday, weekend, vacation, trip, bbq, barbecue, museum, day off/out, sightseeing`,
  work: `work, office, meeting/meetings, interview, job, business, presentation, conference, client/clients,
    professional, smart/smarter, smart/business casual, court, church, christening, funeral, workwear`,
  party: `party/parties, dinner, date, date night, first/hot date, christmas party/dinner/do, night/going/evening out, evening, wedding, married, marriage, drinks,
    cocktail/cocktails, club/clubbing, bar, birthday, anniversary, gala, theatre/theater, opera, concert, gig,
    restaurant, celebration, graduation, reception, dressy/dressier, fancy/fancier, posh, romantic, formal, elegant, chic, dancing`,
  sport: `sport/sporty, gym, workout, working out, exercise/exercising, run/running, jog/jogging, yoga, pilates,
    hike/hiking, training, tennis, cycling, activewear, sportswear`,
};

const WEATHERS: Record<Weather, string> = {
  cold: 'cold/colder, freezing, chilly, frosty, icy, nippy, snow/snowing/snowy/snows, winter/wintry, cosy/cozy, something/stay/keep warm, warm enough, warmer',
  mild: 'mild, spring, autumn, fall, breezy, windy, cloudy',
  hot: 'hot/hotter, warm, sunny, boiling, scorching, heat/heatwave, humid, summer/summery, beach',
};

const SKY = {
  rain: 'rain/rains/raining/rainy, wet, pouring, drizzle/drizzly/drizzling, showers, storm/stormy, chucking/bucketing/tipping/pelting down',
  any: 'weather, outside, outdoors, degrees, celsius, fahrenheit, morning, afternoon, night',
};

/** What a word says of the day that is being dressed for. */
export const dressingBook = once(
  () =>
    new Map<string, Conditions>([
      ...phrasesIn(OCCASIONS).map(
        ([phrase, occasion]) => [phrase, { occasion }] as const,
      ),
      ...phrasesIn(WEATHERS).map(
        ([phrase, weather]) => [phrase, { weather }] as const,
      ),
      ...phrasesIn(SKY).map(
        ([phrase, sky]) =>
          [phrase, sky === 'rain' ? { rain: true } : {}] as const,
      ),
    ]),
);

export const isOfDay = (tag: { text: string }): boolean =>
  dressingBook().has(tag.text);

/** No weather is this hot in Celsius. */
const SURELY_FAHRENHEIT = 45;
const MILD_CELSIUS = { from: 12, to: 23 };

export function weatherAt(degrees: number, isFahrenheit: boolean): Weather {
  const celsius =
    isFahrenheit || degrees >= SURELY_FAHRENHEIT
      ? (degrees - 32) / 1.8
      : degrees;
  if (celsius < MILD_CELSIUS.from) return 'cold';
  return celsius > MILD_CELSIUS.to ? 'hot' : 'mild';
}
