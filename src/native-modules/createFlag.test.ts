import {createFlag} from './createFlag';

it('calls back only when the value differs from the one before', () => {
  const flag = createFlag(true);
  const heard: boolean[] = [];
  flag.onChange(value => heard.push(value));

  [true, false, false, true].forEach(flag.set);

  expect(heard).toEqual([false, true]);
});

it('leaves a stopped listener alone', () => {
  const flag = createFlag(true);
  const listener = jest.fn();
  const stop = flag.onChange(listener);

  stop();
  flag.set(false);

  expect(listener).not.toHaveBeenCalled();
});
