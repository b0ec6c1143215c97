import cityData from '../../src/data/cities.json';
import { searchCities } from '../../src/utils/citySearch';
import { resolveDeviceLocation } from '../../src/utils/deviceLocation';

describe('searchCities', () => {
  it.each([
    ['sao paulo', 'São Paulo', 'BR'],
    ['tromso', 'Tromsø', 'NO'],
    ['Makkah', 'Makkah', 'SA'],
    ['mecca', 'Makkah', 'SA'],
    ['مكة', 'Makkah', 'SA'],
    ['Madinah', 'Madinah', 'SA'],
    ['medina', 'Madinah', 'SA'],
    ['İSTANBUL', 'Istanbul', 'TR'],
    [' new  york ', 'New York City', 'US'],
    ['cologne', 'Köln', 'DE'],
    ['London, UK', 'London', 'GB'],
    ['london canada', 'London', 'CA'],
    ['birmingham al', 'Birmingham', 'US'],
    ['Pakistan', 'Karachi', 'PK'],
  ])('for "%s" ranks %s in %s first', (query, name, countryCode) => {
    expect(searchCities(query, 'GB')[0]).toMatchObject({ name, countryCode });
  });

  it('ranks a city in the preferred country above a larger one', () => {
    expect(searchCities('london', 'CA')[0]?.countryName).toBe('Canada');
  });

  it('suggests the preferred country’s largest city for an empty query', () => {
    expect(searchCities('', 'FR')[0]?.name).toBe('Paris');
  });

  it('returns nothing for an unknown name', () => {
    expect(searchCities('Narnia', null)).toEqual([]);
  });
});

describe('resolveDeviceLocation', () => {
  it.each([
    [51.5074, -0.1278, 'London'],
    [53.795, -1.759, 'Bradford'],
    [58.21, -6.39, null],
  ])('names %d, %d as %s', (latitude, longitude, cityName) => {
    expect(resolveDeviceLocation({ latitude, longitude }, null)).toMatchObject({
      cityName,
      countryCode: 'GB',
    });
  });

  it('returns the saved location after a move of under 1 km', () => {
    const savedLocation = resolveDeviceLocation({ latitude: 51.5, longitude: 0 }, null);

    expect(resolveDeviceLocation({ latitude: 51.501, longitude: 0 }, savedLocation)).toBe(
      savedLocation,
    );
  });
});

describe('cities.json', () => {
  it('has only ASCII rows, which Hermes stores in one byte a character', () => {
    expect(cityData.rows.match(/[^ -~]/g)).toBeNull();
  });
});
