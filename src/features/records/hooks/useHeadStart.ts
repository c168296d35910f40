import { useEffect } from 'react';
import { kindOf } from '../../../netbox/kinds';
import { rackContents } from '../../../netbox/pictures/rack';
import { customFieldDefinitions } from '../../../netbox/records/customFields';
import { leadRelations } from '../../../netbox/records/detail';
import { hierarchy, regionTree } from '../../../netbox/records/hierarchy';
import { imagesOf } from '../../../netbox/records/images';
import { listPage, PREVIEW_ROWS } from '../../../netbox/records/lists';
import type { RecordLink } from '../../../netbox/records/model';
import { useWorkspace } from '../../../workspace';

/** Starts, beside the record, the parts of its first screenful that need only its link. */
export function useHeadStart(link: RecordLink) {
  const { prefetch } = useWorkspace();
  useEffect(() => {
    const kind = kindOf(link.type);
    const resources = [
      link.host && hierarchy({ parents: [link.host] }),
      link.type === 'dcim/racks' && rackContents(link.id),
      kind.hasImages && imagesOf(link),
      ...leadRelations(link).map(relation => listPage(relation, { limit: PREVIEW_ROWS })),
      kind.parents && regionTree,
      customFieldDefinitions,
    ];
    for (const resource of resources) if (resource) prefetch(resource, 'soon');
  }, [link, prefetch]);
}

/** Loads what nearly every detail needs, at launch, behind the first screen's own requests. */
export function useWarmUp() {
  const { prefetch } = useWorkspace();
  useEffect(() => {
    for (const resource of [regionTree, customFieldDefinitions]) prefetch(resource, 'soon');
  }, [prefetch]);
}
