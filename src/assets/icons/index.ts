import around from './ic_around.svg';
import back from './ic_back.svg';
import chevron from './ic_chevron.svg';
import compass from './ic_compass.svg';
import download from './ic_download.svg';
import east from './ic_east.svg';
import flag from './ic_flag.svg';
import help from './ic_help.svg';
import locate from './ic_locate.svg';
import map from './ic_map.svg';
import mark from './ic_mark.svg';
import minus from './ic_minus.svg';
import more from './ic_more.svg';
import north from './ic_north.svg';
import pin from './ic_pin.svg';
import plus from './ic_plus.svg';
import repeat from './ic_repeat.svg';
import route from './ic_route.svg';
import search from './ic_search.svg';
import share from './ic_share.svg';
import sliders from './ic_sliders.svg';
import south from './ic_south.svg';
import speaker from './ic_speaker.svg';
import star from './ic_star.svg';
import tick from './ic_tick.svg';
import west from './ic_west.svg';

export const ICONS = {
  around,
  back,
  chevron,
  compass,
  download,
  east,
  flag,
  help,
  locate,
  map,
  mark,
  minus,
  more,
  north,
  pin,
  plus,
  repeat,
  route,
  search,
  share,
  sliders,
  south,
  speaker,
  star,
  tick,
  west,
};

export type IconName = keyof typeof ICONS;
