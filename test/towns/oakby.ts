import type {Tags} from '@/osm/overpass/Element';

import {type Point, TownPlan} from './TownPlan';

const HOUSE_EVERY_M = 16;
const SETBACK_M = 15;

// prettier-ignore
const STREETS: [kind: string, name: string, ...points: Point[]][] = [
  ['secondary', 'Alder Road', [-20, -520], [0, -300], [0, 260], [10, 330]],
  ['primary', 'High Street', [-700, 60], [-330, 110], [-140, 130], [170, 130], [380, 160], [900, 260]],
  ['tertiary', 'Station Road', [-520, -330], [0, -300], [260, -290], [480, -240]],
  ['secondary', 'Northgate', [20, 400], [40, 560], [120, 820]],
  ['residential', 'Birch Lane', [-330, -20], [-140, 0], [170, 0], [330, -25]],
  ['residential', 'Cedar Street', [-140, -160], [-140, 130], [-150, 260]],
  ['residential', 'Chapel Street', [85, -160], [85, 0], [70, 130]],
  ['residential', 'Dyers Row', [170, -160], [170, 130], [185, 260]],
  ['residential', 'Elm Grove', [-330, -160], [330, -160]],
  ['residential', 'Fountain Street', [-330, 240], [-150, 260], [185, 260], [400, 290]],
  ['residential', 'Westfield Road', [-350, -420], [-330, -160], [-330, 240]],
  ['residential', "King's Road", [260, -290], [330, -160], [330, -25], [380, 160], [400, 290]],
  ['residential', 'Hazel Close', [-70, 0], [-70, -60], [-55, -95]],
  ['residential', 'Ivy Place', [-140, 62], [-60, 70], [0, 70]],
  ['residential', 'Juniper Way', [-235, -160], [-235, -70], [-140, -70]],
  ['residential', 'Larch Crescent', [60, -160], [70, -215], [125, -240], [185, -215], [200, -160]],
  ['residential', 'Malthouse Yard', [170, 62], [265, 70]],
  ['residential', 'Orchard Road', [-280, 520], [40, 560], [300, 540]],
  ['residential', 'Poplar Avenue', [-260, 700], [-280, 520], [-270, 420]],
  ['residential', 'Quarry Hill', [300, 540], [430, 660]],
  ['residential', 'Rope Walk', [330, -160], [520, -120], [560, 20]],
  ['residential', 'School Lane', [-330, -20], [-520, -50]],
];

// prettier-ignore
const LANDMARKS: [Tags, Point][] = [
  [{highway: 'bus_stop', name: 'Station Corner'}, [-9, -270]],
  [{highway: 'bus_stop', name: 'Birch Lane'}, [-9, -35]],
  [{highway: 'bus_stop', name: 'Town Hall'}, [45, 139]],
  [{highway: 'bus_stop', name: 'Town Hall'}, [100, 121]],
  [{highway: 'bus_stop', name: 'Infirmary'}, [600, 212]],
  [{railway: 'station', name: 'Oakby'}, [45, -345]],
  [{highway: 'traffic_signals'}, [0, 130]],
  [{highway: 'crossing', crossing: 'traffic_signals', 'traffic_signals:sound': 'yes', tactile_paving: 'yes'}, [0, 116]],
  [{highway: 'crossing', crossing: 'zebra', tactile_paving: 'yes'}, [0, -16]],
  [{shop: 'bakery', name: 'The Crusty Cob'}, [15, 88]],
  [{amenity: 'pharmacy', name: 'Alder Pharmacy'}, [-15, 24]],
  [{amenity: 'cafe', name: 'Tea & Toast'}, [15, 58]],
  [{amenity: 'post_office', name: 'Oakby Post Office'}, [-50, 145]],
  [{amenity: 'library', name: 'Oakby Library'}, [125, 15]],
  [{shop: 'supermarket', name: 'Corner Stores'}, [-15, -140]],
];

/** A made-up market town, for the preview and the tests. */
export function oakby(): TownPlan {
  const plan = new TownPlan();
  for (const [highway, name, ...points] of STREETS) {
    plan.way({highway, name}, ...points);
    addHouses(plan, name, points);
  }
  LANDMARKS.forEach(([tags, point]) => plan.node(tags, point));
  return plan
    .way(
      {highway: 'secondary', name: 'Mill Bridge', bridge: 'yes'},
      [10, 330],
      [20, 400],
    )
    .way(
      {highway: 'footway', name: 'Riverside Walk'},
      [-270, 420],
      [-100, 360],
      [150, 350],
      [400, 290],
    )
    .way({highway: 'footway', name: 'Glovers Walk'}, [0, 190], [40, 190])
    .way({highway: 'pedestrian', name: 'Butter Lane'}, [90, 130], [90, 155])
    .way({highway: 'footway', footway: 'sidewalk'}, [9, -290], [9, 260])
    .way({highway: 'footway', footway: 'sidewalk'}, [-9, -290], [-9, 260])
    .way({highway: 'footway'}, [-55, -95], [-40, -130], [-45, -160])
    .way({highway: 'steps'}, [185, 260], [180, 300], [150, 350])
    .way({highway: 'service'}, [45, 0], [45, 55], [62, 72])
    .square('Market Square', [40, 155], [140, 230])
    .joinUp();
}

/** Odd numbers on the left, even on the right. */
function addHouses(plan: TownPlan, street: string, points: Point[]): void {
  let number = 1;
  points.slice(1).forEach(([toX, toY], i) => {
    const [x, y] = points[i];
    const length = Math.hypot(toX - x, toY - y);
    const [east, north] = [(toX - x) / length, (toY - y) / length];
    for (let along = HOUSE_EVERY_M; along < length; along += HOUSE_EVERY_M) {
      for (const out of [-SETBACK_M, SETBACK_M]) {
        plan.house(number++, street, [
          x + east * along + north * out,
          y + north * along - east * out,
        ]);
      }
    }
  });
}
