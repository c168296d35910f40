import { requiredContext } from '../requiredContext';
import type { BillingService } from './billing';
import type { ImageFiles } from './imageFiles';
import type { HttpTransport } from './transport';

export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(keys: string[]): Promise<void>;
  keys(): Promise<string[]>;
}

export interface Connectivity {
  /** Whether the phone has any network. A management network with no internet counts. */
  isOnline(): boolean;
  onChange(listener: (online: boolean) => void): () => void;
}

export interface Clipboard {
  read(): Promise<string>;
  write(text: string): void;
}

export interface Clock {
  now(): number;
  /** Runs the task once, after a delay. Returns the way to cancel it. */
  after(milliseconds: number, task: () => void): () => void;
}

/** Everything outside the app. Each entry point builds one and hands it to the root component. */
export interface Services {
  billing: BillingService;
  secrets: KeyValueStore;
  storage: KeyValueStore;
  transport: HttpTransport;
  imageFiles: ImageFiles;
  connectivity: Connectivity;
  clipboard: Clipboard;
  clock: Clock;
  /** Has the system's own bars and dialogs follow the user's choice. */
  setColorScheme(choice: 'system' | 'light' | 'dark'): void;
}

/** All that the code which handles a server's data may touch. Billing is not among it. */
export type WorkspaceServices = Pick<
  Services,
  'storage' | 'transport' | 'imageFiles' | 'connectivity' | 'clock'
>;

export const [ServicesContext, useServices] = requiredContext<Services>('Services');
