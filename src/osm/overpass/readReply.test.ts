import {alderRoad} from '@test/towns/crossroads';
import {TownPlan, at} from '@test/towns/TownPlan';

const addressesOf = town =>
  town.data().addresses.map(({number, street}) => `${number} ${street}`);

it('reads a way once, though the reply has it twice', () => {
  const town = alderRoad();

  expect(town.add(town.elements[0]).data().segments).toHaveLength(1);
});

it('passes over elements with no tags or no usable shape', () => {
  const town = new TownPlan()
    .add({type: 'node', ...at(0, 0)})
    .way({highway: 'residential'}, [0, 0])
    .add({type: 'way', tags: {'addr:housenumber': '1'}});

  expect(town.data()).toEqual({segments: [], addresses: [], landmarks: []});
});

it("joins a square's outline from pieces that run either way", () => {
  const piece = (...points) => ({
    type: 'way',
    ref: 1,
    role: 'outer',
    geometry: points.map(([x, y]) => at(x, y)),
  });
  const members = [
    piece([0, 0], [50, 0], [50, 50]),
    piece([0, 0], [0, 50], [50, 50]),
  ];

  const {segments} = new TownPlan()
    .add({
      type: 'relation',
      tags: {highway: 'pedestrian', name: 'Market Square'},
      members,
    })
    .data();

  expect(segments).toMatchObject([
    {
      shape: 'area',
      points: [at(0, 0), at(50, 0), at(50, 50), at(0, 50), at(0, 0)],
    },
  ]);
});

describe('an address', () => {
  it("stands at its building's centre", () => {
    const town = new TownPlan().add({
      type: 'way',
      center: at(12, 40),
      tags: {'addr:housenumber': '12', 'addr:street': 'Alder Road'},
    });

    expect(town.data().addresses).toMatchObject([at(12, 40)]);
  });

  it('is left out if it names no street', () => {
    expect(
      addressesOf(alderRoad().node({'addr:housenumber': '12'}, [12, 40])),
    ).toEqual([]);
  });

  it('takes its street from an associatedStreet relation', () => {
    const members = [
      {type: 'way', ref: 1, role: 'street'},
      {type: 'node', ref: 2, role: 'house'},
    ];
    const town = alderRoad()
      .node({'addr:housenumber': '12'}, [12, 40])
      .add({type: 'relation', tags: {type: 'associatedStreet'}, members});

    expect(addressesOf(town)).toEqual(['12 Alder Road']);
  });

  it('loses a floor that was typed into its number', () => {
    expect(
      addressesOf(new TownPlan().house('8, 2nd floor', 'Alder Road', [0, 0])),
    ).toEqual(['8 Alder Road']);
  });
});

it.each([
  ['odd', '1', '7', ['3', '5']],
  ['even', '8', '2', ['6', '4']],
  ['all', '9', '12', ['10', '11']],
  ['4', '10', '18', ['14']],
  ['alphabetic', '7a', '7d', ['7b', '7c']],
  ['even', '223-06', '223-12', ['223-08', '223-10']],
  ['even', '2', '7', []],
  ['even', '2', '20002', []],
])('interpolates %s from %s to %s as %j', (rule, first, last, between) => {
  const town = new TownPlan()
    .house(first, 'Alder Road', [0, 0])
    .house(last, 'Alder Road', [0, 90])
    .way({'addr:interpolation': rule}, [0, 0], [0, 90]);

  expect(
    town
      .data()
      .addresses.filter(({isEstimate}) => isEstimate)
      .map(({number}) => number),
  ).toEqual(between);
});

it('does not take a place where crossing is forbidden for a crossing', () => {
  expect(
    new TownPlan().node({highway: 'crossing', crossing: 'no'}, [0, 0]).data()
      .landmarks,
  ).toEqual([]);
});
