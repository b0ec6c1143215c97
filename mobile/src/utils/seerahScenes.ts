import type { SeerahChapter } from '../api/generated';

/** The first match wins: an event in `title`, then a site in `period`, then its city. */
const SCENE_RULES = [
  { scene: 'childhood', field: 'title', pattern: /^the orphan\b|\bhalimah?\b/i },
  { scene: 'pasture', field: 'title', pattern: /^the trustworthy one$|\bshepherd\b/i },
  { scene: 'caravan', field: 'title', pattern: /^khadijah?$|\bcaravans?\b/i },
  { scene: 'hill', field: 'title', pattern: /\bsafa\b/i },
  { scene: 'hijrah', field: 'title', pattern: /^the hijrah?$/i },
  { scene: 'trench', field: 'title', pattern: /\b(trench|khandaq)\b/i },
  { scene: 'cave', field: 'period', pattern: /\b(hira|thawr)\b/i },
  { scene: 'sea', field: 'period', pattern: /\babyssinia\b/i },
  { scene: 'orchard', field: 'period', pattern: /\bta['‘’]?if\b/i },
  { scene: 'nightJourney', field: 'period', pattern: /\b(jerusalem|aqsa)\b/i },
  { scene: 'arafah', field: 'period', pattern: /\barafa[ht]\b/i },
  { scene: 'nightCamp', field: 'period', pattern: /\bmina\b/i },
  { scene: 'wells', field: 'period', pattern: /\bbadr\b/i },
  { scene: 'uhud', field: 'period', pattern: /\buhud\b/i },
  { scene: 'treeCamp', field: 'period', pattern: /\bhuda[iy]biy+ah?\b/i },
  { scene: 'madinah', field: 'period', pattern: /\b(m[ae]dinah?|yathrib)\b/i },
  { scene: 'makkah', field: 'period', pattern: /\b(makkah?|mecca)\b/i },
] as const;

/** In "Madinah, a year after Badr", Badr gives the date and not the setting. */
const RELATIVE_DATE_PATTERN = /\b(before|after)\b[^,]*/gi;

export type SeerahScene = (typeof SCENE_RULES)[number]['scene'] | 'desert';

const NIGHT_SCENES: readonly SeerahScene[] = ['cave', 'nightJourney', 'nightCamp', 'hijrah'];

/**
 * An admin can rewrite any chapter, so the scene follows its words and never its `weekNumber`.
 * The default, `desert`, depicts no particular site or event.
 */
export function selectSeerahScene(chapter: Pick<SeerahChapter, 'title' | 'period'>): SeerahScene {
  const rule = SCENE_RULES.find(({ field, pattern }) =>
    pattern.test(chapter[field].replace(RELATIVE_DATE_PATTERN, '')),
  );
  return rule?.scene ?? 'desert';
}

export function isNightScene(scene: SeerahScene): boolean {
  return NIGHT_SCENES.includes(scene);
}
