import type * as Geomagnetism from 'geomagnetism';
import type { Coordinates } from './coordinates';

/** The degrees to add to a magnetic heading to get a true one, from the World Magnetic Model. */
export function calculateDeclination({ latitude, longitude }: Coordinates, date: Date): number {
  // The inline require keeps the model's coefficient tables off the launch path.
  const { model } = require('geomagnetism') as typeof Geomagnetism;
  // Without allowOutOfBoundsModel, model throws for a date after 2029-11-13.
  return model(date, { allowOutOfBoundsModel: true }).point([latitude, longitude]).decl;
}
