import type {ParseKeys} from 'i18next';
import type {ComponentType} from 'react';

import {AboutScreen} from '@/screens/AboutScreen';
import {AreasScreen} from '@/screens/AreasScreen';
import {AroundMeScreen} from '@/screens/AroundMeScreen';
import {EditorScreen} from '@/screens/EditorScreen';
import {ExploreScreen} from '@/screens/ExploreScreen';
import {FavouritesScreen} from '@/screens/FavouritesScreen';
import {FindScreen} from '@/screens/FindScreen';
import {HelpScreen} from '@/screens/HelpScreen';
import {HomeScreen} from '@/screens/HomeScreen';
import {ImportScreen} from '@/screens/ImportScreen';
import {MonitorScreen} from '@/screens/MonitorScreen';
import {NewAreaScreen} from '@/screens/NewAreaScreen';
import {PreferencesScreen} from '@/screens/PreferencesScreen';
import {ReportScreen} from '@/screens/ReportScreen';
import {SafetyScreen} from '@/screens/SafetyScreen';
import {ServersScreen} from '@/screens/ServersScreen';
import {WhereAmIScreen} from '@/screens/WhereAmIScreen';

import type {Routes} from './routes';

export const SCREENS: {
  name: keyof Routes;
  component: ComponentType;
  title: ParseKeys;
}[] = [
  {name: 'Safety', component: SafetyScreen, title: 'safety.title'},
  {name: 'Home', component: HomeScreen, title: 'app.name'},
  {name: 'Explore', component: ExploreScreen, title: 'explore.title'},
  {name: 'Find', component: FindScreen, title: 'search.title'},
  {name: 'WhereAmI', component: WhereAmIScreen, title: 'whereAmI.title'},
  {name: 'AroundMe', component: AroundMeScreen, title: 'around.title'},
  {name: 'Monitor', component: MonitorScreen, title: 'monitor.title'},
  {name: 'Report', component: ReportScreen, title: 'report.title'},
  {name: 'Favourites', component: FavouritesScreen, title: 'favourites.title'},
  {name: 'Editor', component: EditorScreen, title: 'editor.newTitle'},
  {name: 'Import', component: ImportScreen, title: 'transfer.import'},
  {name: 'Areas', component: AreasScreen, title: 'areas.title'},
  {name: 'NewArea', component: NewAreaScreen, title: 'areas.newTitle'},
  {name: 'Preferences', component: PreferencesScreen, title: 'settings.title'},
  {name: 'Servers', component: ServersScreen, title: 'settings.servers'},
  {name: 'About', component: AboutScreen, title: 'settings.about'},
  {name: 'Help', component: HelpScreen, title: 'help.title'},
];
