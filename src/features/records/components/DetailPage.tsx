import { memo } from 'react';
import { kindOf } from '../../../netbox/kinds';
import type { RecordDetail } from '../../../netbox/records/model';
import { usePullToRefresh } from '../../../workspace';
import { GalleryStrip } from '../../gallery';
import { PictureSection } from '../pictures/PictureSection';
import { Breadcrumbs } from './Breadcrumbs';
import { Comments } from './Comments';
import { CustomFields } from './CustomFields';
import { DetailFooter } from './DetailFooter';
import { DetailHeading } from './DetailHeading';
import { FieldsSection } from './FieldsSection';
import { GrowingPage } from './GrowingPage';
import { RelationSection } from './RelationSection';

const NAME_HEIGHT = 44;

interface DetailPageProps {
  record: RecordDetail;
  /** The device to point out in a rack. */
  highlight: number | undefined;
  onNameHidden(hidden: boolean): void;
}

/** A record from top to bottom, with what a technician needs first at the top. */
export const DetailPage = memo(function DetailPage(props: DetailPageProps) {
  const { record, highlight, onNameHidden } = props;
  const [firstGroup, ...otherGroups] = record.fields;
  const relations = (areLeads: boolean) =>
    record.relations
      .filter(({ rank }) => (rank === 'lead') === areLeads)
      .map(relation => <RelationSection key={relation.title} relation={relation} />);

  return (
    <GrowingPage
      // A highlight scrolls to the picture, however far down that is.
      eager={highlight ? 2 : 1}
      refreshControl={usePullToRefresh()}
      onScroll={event => onNameHidden(event.nativeEvent.contentOffset.y > NAME_HEIGHT)}
    >
      <>
        <DetailHeading record={record} />
        {(record.parents.length > 0 || record.network) && <Breadcrumbs placement={record} />}
        {kindOf(record.type).hasImages && <GalleryStrip record={record} />}
        {firstGroup && <FieldsSection {...firstGroup} />}
      </>
      {record.picture && <PictureSection picture={record.picture} highlight={highlight} />}
      {relations(true)}
      {otherGroups.map(group => (
        <FieldsSection key={group.title} {...group} />
      ))}
      {Object.keys(record.customFields).length > 0 && <CustomFields values={record.customFields} />}
      <Comments record={record} />
      {relations(false)}
      <DetailFooter record={record} />
    </GrowingPage>
  );
});
