import {TownPlan} from '../towns/TownPlan';
import {Driver} from './Driver';

/** Starts 100 m south of the origin, and takes one step north. */
export async function afterOneStep(town, onceLoaded?) {
  const app = new Driver({town});
  await app.openMap([0, -100]);
  onceLoaded?.(app.phone);
  app.core.explore.startStreetWalk();
  await app.do(() => app.core.explore.streetWalk.advance());
  return {app, walk: app.core.explore.streetWalk};
}

export async function reached(town) {
  const {app} = await afterOneStep(town);
  return app.lastHeard()!.replace(/^.*? along Alder Road\. | Next: .*$/g, '');
}

export const fromSouth = (toY = 0) =>
  new TownPlan().street('Alder Road', [0, -200], [0, toY]);
