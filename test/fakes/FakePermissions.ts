import type {LocationAccess, LocationProblem} from '@/models/LocationAccess';
import type {Permissions} from '@/ports/Permissions';

export class FakePermissions implements Permissions {
  location: LocationAccess = 'precise';
  background = true;
  /** What the user chooses in the system's dialogs. */
  userAllows = false;
  dialogsShown = 0;
  readonly settingsOpened: LocationProblem[] = [];

  async checkLocation(): Promise<LocationAccess> {
    return this.location;
  }

  async requestLocation(): Promise<LocationAccess> {
    this.dialogsShown += 1;
    this.location = this.userAllows ? 'precise' : this.location;
    return this.location;
  }

  async checkBackgroundLocation(): Promise<boolean> {
    return this.background;
  }

  async requestBackgroundLocation(): Promise<boolean> {
    this.dialogsShown += 1;
    this.background ||= this.userAllows;
    return this.background;
  }

  async requestNotifications(): Promise<void> {}

  async openSettings(problem: LocationProblem): Promise<void> {
    this.settingsOpened.push(problem);
  }
}
