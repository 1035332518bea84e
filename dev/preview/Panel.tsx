import {type ReactElement, useEffect, useState} from 'react';

import type {Core} from '@/core/createCore';
import {compassWord} from '@/i18n/phrases';
import type {LocationAccess} from '@/models/LocationAccess';
import {readStreetReply} from '@/osm/overpass/readReply';

import {readTownFile, speakAloud} from './browser';
import type {BrowserPhone} from './BrowserPhone';
import {TRIPS, type Walker} from './Walker';

export function Panel({
  phone,
  core,
  walker,
}: {
  phone: BrowserPhone;
  core: Core;
  walker: Walker;
}): ReactElement {
  const [spoken, setSpoken] = useState<string[]>([]);
  const [town, setTown] = useState('Oakby');

  useEffect(() => {
    phone.ear.onHeard = ({text, rate}) => {
      setSpoken(before => [text, ...before].slice(0, 100));
      return speakAloud(text, rate);
    };
  }, [phone]);

  function setLocation(location: LocationAccess): void {
    Object.assign(phone.permissions, {location, userAllows: false});
    phone.gps.fail();
  }

  function setLive(isLive: boolean): void {
    phone.isLive = isLive;
    core.clearLookups();
  }

  async function openTown(file: File): Promise<void> {
    try {
      phone.service.town = readStreetReply(await readTownFile(file));
      const named = phone.service.town.segments.filter(({name}) => name);
      await core.clearLookups();
      walker.jumpTo(named[Math.floor(named.length / 2)].points[0]);
      setTown(file.name);
    } catch {
      setTown(`${file.name} is not a whole Overpass reply with streets`);
    }
  }

  return (
    <>
      <fieldset>
        <legend>Spoken, newest first</legend>
        <ol aria-label="Spoken">
          {spoken.map((text, index) => (
            <li key={index}>{text}</li>
          ))}
        </ol>
      </fieldset>
      <fieldset>
        <legend>Walker</legend>
        {[0, 180, 270, 90].map(bearingDeg => (
          <button key={bearingDeg} onClick={() => walker.step(bearingDeg)}>
            Step {compassWord(bearingDeg)}
          </button>
        ))}
        {Object.entries(TRIPS).map(([name, trip]) => (
          <button key={name} onClick={() => walker.play(trip)}>
            Play a {name}
          </button>
        ))}
        <button onClick={() => walker.stop()}>Stand still</button>
      </fieldset>
      <fieldset>
        <legend>Phone</legend>
        <Tick label="Network" isOn onChange={isOn => phone.online.set(isOn)} />
        <Tick
          label="Slow servers"
          onChange={isOn => phone.service.delayAll(isOn ? 12_000 : 0)}
        />
        <Tick
          label="Screen locked"
          onChange={isOn => phone.inFront.set(!isOn)}
        />
        <Tick
          label="Background location"
          isOn
          onChange={background =>
            Object.assign(phone.permissions, {
              background,
              location: 'precise',
              userAllows: false,
            })
          }
        />
        <select
          aria-label="Location"
          onChange={({target}) => setLocation(target.value as LocationAccess)}>
          <option value="precise">Location allowed</option>
          <option value="approximate">Approximate only</option>
          <option value="notGranted">Location denied</option>
          <option value="switchedOff">Location switched off</option>
        </select>
        <label>
          Battery %{' '}
          <input
            type="number"
            min={0}
            max={100}
            defaultValue={80}
            onChange={({target}) =>
              (phone.battery.percent = target.value
                ? target.valueAsNumber
                : null)
            }
          />
        </label>
      </fieldset>
      <fieldset>
        <legend>Map data: {town}</legend>
        <label>
          Saved Overpass reply{' '}
          <input
            type="file"
            onChange={({target}) =>
              target.files?.[0] && openTown(target.files[0])
            }
          />
        </label>
        <Tick label="Live OpenStreetMap" onChange={setLive} />
      </fieldset>
    </>
  );
}

function Tick({
  label,
  isOn,
  onChange,
}: {
  label: string;
  isOn?: boolean;
  onChange: (isOn: boolean) => void;
}): ReactElement {
  return (
    <label>
      <input
        type="checkbox"
        defaultChecked={isOn}
        onChange={({target}) => onChange(target.checked)}
      />{' '}
      {label}
    </label>
  );
}
