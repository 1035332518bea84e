import {TownPlan} from './TownPlan';

/** Alder Road runs along x = 0. */
export function alderRoad(): TownPlan {
  return new TownPlan().street(
    'Alder Road',
    [0, -3000],
    [0, -200],
    [0, 0],
    [0, 200],
    [0, 3000],
  );
}

/** Birch Lane crosses it along y = 0. */
export function crossroads(): TownPlan {
  return alderRoad().street('Birch Lane', [-400, 0], [0, 0], [400, 0]);
}

/** From y = 10 north, a house every 10 m on each side: 1, 3, 5 to the west and 2, 4, 6 to the east. */
export function numberedCrossroads(): TownPlan {
  const plan = crossroads();
  for (let pair = 1; pair <= 20; pair++) {
    plan
      .house(2 * pair - 1, 'Alder Road', [-14, 10 * pair])
      .house(2 * pair, 'Alder Road', [14, 10 * pair]);
  }
  return plan;
}
