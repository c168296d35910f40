import { memo } from 'react';
import { failedWith } from '../../../netbox/failure';
import { listPage, PREVIEW_ROWS } from '../../../netbox/records/lists';
import type { Relation } from '../../../netbox/records/model';
import { UnloadedSection, useResource } from '../../../workspace';
import { RowsSection } from './RowsSection';

export const RelationSection = memo(function RelationSection({ relation }: { relation: Relation }) {
  const { rank, ...list } = relation;
  const reading = useResource(listPage(list, { limit: PREVIEW_ROWS }));
  const { value: page, failure } = reading;
  if (page)
    return page.rows.length > 0 ? <RowsSection list={list} page={page} reading={reading} /> : null;
  if (rank === 'rare' && (!failure || failedWith(failure, 'forbidden'))) return null;
  return <UnloadedSection title={list.title} reading={reading} />;
});
