import {Driver} from '@test/support/Driver';

it('keeps a looked-up address under its position rounded to five decimals', async () => {
  const {core, phone} = new Driver();
  const address = {
    text: '12 Alder Road',
    street: 'Alder Road',
    houseNumber: '12',
  };
  phone.service.reverseAnswer = address;

  await core.places.find({lat: 52.2031249, lon: -1.2014751});

  expect(JSON.parse(phone.disk.lookups.get('52.20312,-1.20148')!)).toEqual({
    ...address,
    fetchedAt: '2027-01-04T09:00:00.000Z',
  });
});
