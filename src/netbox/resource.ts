export type Params = Record<string, string | number | readonly (string | number)[]>;

export interface Api {
  /** `path` is what follows `/api/`, such as `dcim/devices/107`. */
  get(path: string, params?: Params): Promise<unknown>;
  /** Loads another resource, or reuses its value while that is fresh. */
  read<T>(resource: Resource<T>): Promise<T>;
}

/** Something that can be loaded from NetBox. Its value is parsed, and survives a trip through JSON. */
export interface Resource<T> {
  /** Names the value in the caches. */
  key: string;
  /** For what rarely changes and many screens share, such as the tree of regions. */
  longLived?: boolean;
  load(api: Api): Promise<T>;
}
