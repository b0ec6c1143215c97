import { selectSeerahScene } from '../../src/utils/seerahScenes';

describe('selectSeerahScene', () => {
  it.each([
    ['The orphan of Makkah', 'Makkah, about 570 to 578 CE', 'childhood'],
    ['Khadijah', 'Makkah, about 595 to 605 CE', 'caravan'],
    ['The Hijrah', 'Makkah to Madinah, 622 CE', 'hijrah'],
    ['The trench', 'Madinah, 627 CE', 'trench'],
  ])('prefers the event in the title "%s" to the period', (title, period, expectedScene) => {
    expect(selectSeerahScene({ title, period })).toBe(expectedScene);
  });

  it.each([
    ['Mount Hira, about 610 CE', 'cave'],
    ['Makkah and Ta’if, about 619 CE', 'orchard'],
    ["ta'if", 'orchard'],
    ['Makkah and Jerusalem, about 621 CE', 'nightJourney'],
    ['Mina, near Makkah, 620 to 622 CE', 'nightCamp'],
    ['Makkah and Arafat', 'arafah'],
    ['Mecca, before 570 CE', 'makkah'],
    ['MEDINA', 'madinah'],
  ])('selects the most specific site of the period "%s"', (period, expectedScene) => {
    expect(selectSeerahScene({ title: 'Title', period })).toBe(expectedScene);
  });

  it.each([
    ['Title', 'Madinah, a year after Badr'],
    ['Before the trench', 'Madinah'],
    ['Remembering Khadijah', 'Madinah'],
  ])('ignores an event that "%s, %s" only refers to', (title, period) => {
    expect(selectSeerahScene({ title, period })).toBe('madinah');
  });

  it.each(['', 'Tabuk, 630 CE', 'مكة'])('defaults to the desert for the period "%s"', period => {
    expect(selectSeerahScene({ title: 'Title', period })).toBe('desert');
  });
});
