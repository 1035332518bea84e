import type {LocationAccess, LocationProblem} from '@/models/LocationAccess';

/** None of these rejects. A request that fails counts as refused. */
export interface Permissions {
  checkLocation(): Promise<LocationAccess>;
  /** Shows the system's dialog for precise location, where it still can. */
  requestLocation(): Promise<LocationAccess>;
  checkBackgroundLocation(): Promise<boolean>;
  requestBackgroundLocation(): Promise<boolean>;
  requestNotifications(): Promise<void>;
  /** Opens the page of the system's settings that mends the problem. */
  openSettings(problem: LocationProblem): Promise<void>;
}
