import {inNameOrder, searchFavourites} from './search';

const found = (query, ...places) =>
  searchFavourites(
    inNameOrder(places.map(([name, address = '']) => ({name, address}))),
    query,
  ).map(({name}) => name);

it('lists matches of the name before matches of the address', () => {
  expect(
    found(
      'sto',
      ['Bakery', '1 Stone Lane'],
      ['Home', '2 Alder Road'],
      ['Tram stop', '3 Stone Lane'],
    ),
  ).toEqual(['Tram stop', 'Bakery']);
});

it.each([
  ['CAFE', 'Café'],
  ['café ', 'Cafe'],
  ['lodz', 'Łódź'],
  ['strasse', 'Hauptstraße'],
  ['king’s', "King's Road"],
])('"%s" finds %s', (query, name) => {
  expect(found(query, [name], ['Other'])).toEqual([name]);
});

it('sorts numbers in names by their value', () => {
  expect(found('', ['Place 10'], ['place 2'])).toEqual(['place 2', 'Place 10']);
});
