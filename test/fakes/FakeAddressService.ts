import type {Box} from '@/models/Geo';
import type {ReverseAddress, SearchResult} from '@/models/Lookup';
import type {StreetData, StreetSegment} from '@/models/StreetData';
import type {AddressService, ServiceCall} from '@/ports/AddressService';
import type {Clock} from '@/ports/Clock';
import {boxOf, containsPoint, overlaps} from '@/utils/box';
import {lengthOf, pointAlong} from '@/utils/line';
import {foldText} from '@/utils/text';

type Method = keyof AddressService;

/** Answers from one town's data. It can be made to delay or to throw, and ignores aborts. */
export class FakeAddressService implements AddressService {
  readonly requests = {search: 0, reverse: 0, streetsIn: 0};
  readonly delayMs = {search: 0, reverse: 0, streetsIn: 0};
  readonly errors: Partial<Record<Method, Error>> = {};
  readonly boxesAsked: Box[] = [];
  lastCall: ServiceCall | null = null;
  reverseAnswer: ReverseAddress | null = null;
  /** Left unset, a search finds the town's streets by name. */
  searchAnswer: SearchResult[] | null = null;

  constructor(
    private readonly clock: Clock,
    public town: StreetData,
  ) {}

  delayAll(ms: number): void {
    Object.assign(this.delayMs, {search: ms, reverse: ms, streetsIn: ms});
  }

  failAll(error: Error | null = new Error('Server error')): void {
    Object.assign(this.errors, {
      search: error,
      reverse: error,
      streetsIn: error,
    });
  }

  async search(text: string, call: ServiceCall): Promise<SearchResult[]> {
    await this.receive('search', call);
    return (
      this.searchAnswer ??
      this.town.segments
        .filter(({name}) => name && foldText(name).includes(foldText(text)))
        .slice(0, 10)
        .map(toResult)
    );
  }

  async reverse(_: unknown, call: ServiceCall): Promise<ReverseAddress | null> {
    await this.receive('reverse', call);
    return this.reverseAnswer;
  }

  async streetsIn(box: Box, call: ServiceCall): Promise<StreetData> {
    this.boxesAsked.push(box);
    await this.receive('streetsIn', call);
    const {segments, addresses, landmarks} = this.town;
    return {
      segments: segments.filter(({points}) => overlaps(boxOf(points), box)),
      addresses: addresses.filter(address => containsPoint(box, address)),
      landmarks: landmarks.filter(landmark => containsPoint(box, landmark)),
    };
  }

  private async receive(method: Method, call: ServiceCall): Promise<void> {
    this.requests[method] += 1;
    this.lastCall = call;
    if (this.delayMs[method] > 0) {
      await new Promise<void>(resolve =>
        this.clock.after(this.delayMs[method], resolve),
      );
    }
    if (this.errors[method]) {
      throw this.errors[method];
    }
  }
}

function toResult({name, points}: StreetSegment): SearchResult {
  return {
    ...pointAlong(points, lengthOf(points) / 2),
    name,
    street: name,
    locality: 'Oakby',
    country: 'United Kingdom',
  };
}
