import { memo } from 'react';
import type { Picture } from '../../../netbox/records/model';
import { PathSection } from './path/PathSection';
import { PrefixSection } from './PrefixSection';
import { RackSection } from './rack/RackSection';

interface PictureSectionProps {
  picture: Picture;
  /** The device to point out in a rack. */
  highlight: number | undefined;
}

/** A record's picture. It loads after the record and fails alone. */
export const PictureSection = memo(function PictureSection(props: PictureSectionProps) {
  const { picture, highlight } = props;
  switch (picture.of) {
    case 'rack':
      return <RackSection rackId={picture.rackId} units={picture.units} highlight={highlight} />;
    case 'path':
      return <PathSection picture={picture} />;
    case 'prefix':
      return <PrefixSection picture={picture} />;
  }
});
