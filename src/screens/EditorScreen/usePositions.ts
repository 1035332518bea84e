import {useState} from 'react';

import {mapViewAtom} from '@/atoms/map';
import type {Core} from '@/core/createCore';
import {isAccurate} from '@/core/position/fixQuality';
import {useCore} from '@/hooks/useWiring';
import type {Fix} from '@/models/Fix';
import type {LatLon} from '@/models/Geo';
import type {EditorSubject} from '@/navigation/routes';

import type {PositionChoice} from './editorForm';

const CHOICES: PositionChoice[] = ['saved', 'place', 'current', 'centre'];

export interface Positions {
  choices: PositionChoice[];
  /** Null if the choice is the current position and there is none. */
  locate: (choice: PositionChoice) => Promise<LatLon | Fix | null>;
}

/** The positions that the favourite in the editor could have. */
export function usePositions(subject: EditorSubject): Positions {
  const core = useCore();
  return useState(() => positionsFor(core, subject))[0];
}

function positionsFor(
  {store, favourites, gate, position}: Core,
  subject: EditorSubject,
): Positions {
  const fixed = {
    saved: subject.position === 'saved' ? favourites.byId(subject.id) : null,
    place: subject.position === 'place' ? subject.point : null,
    centre: store.get(mapViewAtom).centre,
  };
  let here: Fix | null = null;

  return {
    choices: CHOICES.filter(choice => choice === 'current' || fixed[choice]),
    async locate(choice) {
      if (choice !== 'current') {
        return fixed[choice] ?? null;
      }
      // The first good fix is kept, because the user may walk on while typing the name.
      if (!(here && isAccurate(here)) && (await gate.ensure('favourites'))) {
        here = (await position.waitForFix()) ?? here;
      }
      return here;
    },
  };
}
