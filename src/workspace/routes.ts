import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ListQuery, RecordLink, RecordRef } from '../netbox/records/model';

/** Every screen, with what it is opened with. */
export type Routes = {
  Paywall: undefined;
  Setup: undefined;
  Home: undefined;
  Servers: undefined;
  ServerForm: { profileId: string } | undefined;
  Gallery: { record: RecordRef; imageId: number };
  /** The first screen of whichever tab it is in. */
  Start: undefined;
  List: ListQuery & { title?: string; text?: string };
  Detail: RecordLink;
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useStack = () => useNavigation<NativeStackNavigationProp<Routes>>();
