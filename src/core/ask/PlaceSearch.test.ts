import {Driver} from '@test/support/Driver';
import {at} from '@test/towns/TownPlan';

const highStreet = (locality, km) => ({
  name: 'High Street',
  street: 'High Street',
  locality,
  country: '',
  ...at(0, km * 1000),
});

async function localitiesFound(
  app,
  answer = [
    highStreet('Far', 900),
    highStreet('Middle', 40),
    highStreet('Near', 0.6),
  ],
) {
  app.phone.service.searchAnswer = answer;
  return (await app.core.search.find('High Street')).map(
    result => result.locality,
  );
}

it('puts the nearest of several namesakes first', async () => {
  const app = new Driver();
  await app.stand([0, 0]);
  await app.askWhereAmI();

  expect(await localitiesFound(app)).toEqual(['Near', 'Middle', 'Far']);
});

it("keeps the service's order with no position", async () => {
  expect(await localitiesFound(new Driver())).toEqual([
    'Far',
    'Middle',
    'Near',
  ]);
});

it('lists a street once, however many pieces come back', async () => {
  expect(
    await localitiesFound(new Driver(), [
      highStreet('Oakby', 1),
      highStreet('Oakby', 1.2),
    ]),
  ).toEqual(['Oakby']);
});
