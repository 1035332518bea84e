import type {LatLon, XY} from '@/models/Geo';
import type {Address} from '@/models/StreetData';
import {boxAround, boxOf, overlaps, widened} from '@/utils/box';
import {METRES_PER_DEGREE, metresPerDegreeEast, offsetFrom} from '@/utils/geo';
import {type LinePosition, nearestOnLine} from '@/utils/line';
import {minBy, sortBy} from '@/utils/list';

import type {StreetMatch} from './matching';
import type {StreetMap} from './StreetMap';
import type {BoxedLine} from './StreetSheet';

const NUMBER_REACH_M = 50;
const MAX_SETBACK_M = 70;
// Placing an address on its street is the costly step, so only the likeliest get it.
const SHORTLIST_PER_SIDE = 4;
// How far a bend can move a frontage from where a straight street would put it.
const BEND_SLACK_M = 10;
// Of two houses at one frontage, the one in front wins.
const SETBACK_WEIGHT = 0.01;
// An estimate must be clearly nearer to beat a number that was surveyed.
const ESTIMATE_HANDICAP_M = 3;
const ON_CENTRE_LINE_M = 0.1;
// A house across a dual carriageway fronts the other carriageway.
const CARRIAGEWAY_GAP_M = 30;

interface Frontage extends LinePosition {
  address: Address;
}

/** Where an address would lie if the street ran straight on from the match. */
interface Guess {
  address: Address;
  alongM: number;
  /** Positive on the side of the matched point. */
  acrossM: number;
}

/** The address of the matched street whose frontage is nearest, on the point's side first. */
export function addressAt(
  map: StreetMap,
  match: StreetMatch,
  point: LatLon,
): Address | undefined {
  const guesses = sortBy(
    guessesNear(map, match, point, NUMBER_REACH_M),
    guess =>
      Math.abs(guess.alongM) +
      SETBACK_WEIGHT * Math.abs(guess.acrossM) +
      handicapOf(guess.address),
  );
  const shortlist = [
    ...guesses.filter(guess => guess.acrossM >= 0).slice(0, SHORTLIST_PER_SIDE),
    ...guesses.filter(guess => guess.acrossM < 0).slice(0, SHORTLIST_PER_SIDE),
  ];
  const frontages = frontagesWithin(map, match, shortlist, NUMBER_REACH_M);
  const side = offsetFrom(match.foot, point);
  const sameSide = frontages.filter(frontage =>
    isOnSide(frontage, point, side),
  );
  return minBy(sameSide.length > 0 ? sameSide : frontages, frontage =>
    metresToDoorstep(frontage, point, magnitudeOf(side)),
  )?.address;
}

/** The addresses on both sides whose frontage is within reach of the match. */
export function addressesAround(
  map: StreetMap,
  match: StreetMatch,
  reachM: number,
): Address[] {
  const guesses = guessesNear(map, match, match.foot, reachM);
  return frontagesWithin(map, match, guesses, reachM).map(
    frontage => frontage.address,
  );
}

/** The addresses that stand beside a stretch of their street, not beyond its ends. */
export function addressesBeside(
  map: StreetMap,
  street: string,
  stretch: LatLon[],
): Address[] {
  const box = widened(boxOf(stretch), MAX_SETBACK_M);
  const lines = map.linesIn(box, street);
  return map.addressesIn(box, street).filter(address => {
    const {distanceM, isPastEnd} = nearestOnLine(stretch, address);
    const setbackM = frontageOf(address, lines, distanceM)?.distanceM ?? 0;
    return (
      !isPastEnd &&
      distanceM <= Math.min(MAX_SETBACK_M, setbackM + CARRIAGEWAY_GAP_M)
    );
  });
}

function guessesNear(
  map: StreetMap,
  match: StreetMatch,
  point: LatLon,
  reachM: number,
): Guess[] {
  const {foot, segment} = match;
  const across = directionAcross(match, point);
  const eastScale = metresPerDegreeEast(foot.lat);
  return map
    .addressesIn(boxAround(foot, reachM + MAX_SETBACK_M), segment.name)
    .map(address => {
      const x = (address.lon - foot.lon) * eastScale;
      const y = (address.lat - foot.lat) * METRES_PER_DEGREE;
      return {
        address,
        alongM: x * across.y - y * across.x,
        acrossM: x * across.x + y * across.y,
      };
    })
    .filter(guess => Math.abs(guess.alongM) <= reachM + BEND_SLACK_M);
}

/** A unit vector from the street toward the point, or to its right if the point is on it. */
function directionAcross(
  {segment, edge, foot}: StreetMatch,
  point: LatLon,
): XY {
  const toPoint = offsetFrom(foot, point);
  if (magnitudeOf(toPoint) > ON_CENTRE_LINE_M) {
    return scaledTo(toPoint, 1);
  }
  const along = offsetFrom(segment.points[edge], segment.points[edge + 1]);
  return scaledTo({x: along.y, y: -along.x}, 1);
}

function frontagesWithin(
  map: StreetMap,
  match: StreetMatch,
  guesses: Guess[],
  reachM: number,
): Frontage[] {
  if (guesses.length === 0) {
    return [];
  }
  const lines = map.linesIn(
    boxAround(match.foot, reachM + MAX_SETBACK_M),
    match.segment.name,
  );
  return guesses
    .flatMap(
      ({address, alongM, acrossM}) =>
        frontageOf(address, lines, Math.hypot(alongM, acrossM)) ?? [],
    )
    .filter(
      ({foot, distanceM}) =>
        distanceM <= MAX_SETBACK_M &&
        magnitudeOf(offsetFrom(match.foot, foot)) <= reachM,
    );
}

/** `withinM` is the distance to any point of the street, which rules out most of its lines. */
function frontageOf(
  address: Address,
  lines: BoxedLine[],
  withinM: number,
): Frontage | undefined {
  const reach = boxAround(address, withinM + 1);
  const nearest = minBy(
    lines
      .filter(line => overlaps(line.box, reach))
      .map(line => nearestOnLine(line.points, address)),
    position => position.distanceM,
  );
  return nearest && {...nearest, address};
}

/** The second test keeps a point on a central reservation from claiming the far side. */
function isOnSide({foot, address}: Frontage, point: LatLon, side: XY): boolean {
  const outward = offsetFrom(foot, address);
  return (
    magnitudeOf(side) > ON_CENTRE_LINE_M &&
    dot(outward, side) > 0 &&
    dot(outward, offsetFrom(foot, point)) > 0
  );
}

/** The doorstep is in front of the house, as far out from the street as the point is. */
function metresToDoorstep(
  {foot, address, distanceM}: Frontage,
  point: LatLon,
  outM: number,
): number {
  const doorstep = scaledTo(offsetFrom(foot, address), outM);
  const {x, y} = offsetFrom(foot, point);
  return (
    Math.hypot(doorstep.x - x, doorstep.y - y) +
    SETBACK_WEIGHT * Math.abs(distanceM - outM) +
    handicapOf(address)
  );
}

function handicapOf({isEstimate}: Address): number {
  return isEstimate ? ESTIMATE_HANDICAP_M : 0;
}

function dot(a: XY, b: XY): number {
  return a.x * b.x + a.y * b.y;
}

function magnitudeOf({x, y}: XY): number {
  return Math.hypot(x, y);
}

function scaledTo(vector: XY, length: number): XY {
  const scale = length / (magnitudeOf(vector) || 1);
  return {x: vector.x * scale, y: vector.y * scale};
}
