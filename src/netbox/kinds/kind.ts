import type { Hue } from '../../shared/theme/tokens';
import type { IconName } from '../../shared/ui';
import type { LabelKey } from '../records/labels';
import type { Picture, Placement, RecordLink, RecordRef, Relation, Value } from '../records/model';
import type { Source } from '../records/source';
import type { Params } from '../resource';

/** A field of the record by its API name, or a value worked out from several. */
export type FieldSpec = LabelKey | { label: LabelKey; read(source: Source): Value | undefined };

export interface GroupSpec {
  title: LabelKey;
  fields: FieldSpec[];
}

export interface RelationSpec {
  type: string;
  /** The filter that takes this record's id, or a function that builds the whole filter. */
  by: string | ((record: RecordRef, source: Source) => Params | undefined);
  /** Where the name of the related type would not do. */
  title?: LabelKey;
  rank?: Relation['rank'];
  /** Saves the call where the record itself says that the list is empty. */
  unless?(source: Source): boolean;
}

/** For text that `q` cannot find: the filter to use in its place, or the one to ask as well. */
export interface Lookup {
  only?: Params;
  also?: Params;
}

/** All that the app knows about a record type. A type that declares nothing still has a detail. */
export interface Kind {
  /** The endpoint under `/api/`. */
  type: string;
  /** A type with an icon has a tile on Browse, and is searched. */
  icon?: IconName;
  /** People read out or type its name. */
  mono?: boolean;
  /** NetBox's colour for each status. With `enabled` among them, that flag is the status. */
  statusHues?: Record<string, Hue>;
  /** Sent with every call. */
  params?: Params;
  /** Fields that a detail asks the server to leave out. */
  omit?: string[];
  row?: {
    /** What a list asks for besides `id` and `display`. */
    fields: string[];
    subtitle(source: Source): (string | RecordLink | undefined)[];
    /** The field whose record the row stands for, where that is not the row's own. */
    opens?: string;
  };
  /** `filter` is the list's own, which a lookup may narrow but must not replace. */
  lookup?(text: string, filter?: Params): Lookup | undefined;
  /** Its endpoint has no `q`, so its lists have no filter box. */
  unsearchable?: boolean;
  /** Whether its lists offer "Cabled only". */
  cabledFilter?: boolean;
  /** The fields that say where it is. The links among them are its parents, outermost first. */
  parents?: string[];
  /** Where those links alone do not tell its place. */
  placement?(source: Source): Partial<Placement>;
  /** Its comments load apart from it, as they can be far larger than all the rest. */
  hasComments?: boolean;
  groups?: GroupSpec[];
  relations?: RelationSpec[];
  hasImages?: boolean;
  picture?(record: RecordRef, source: Source): Picture | undefined;
}
